package geocoding

import (
	"soako/internal/geo"
	"soako/internal/mapdata"
)

func (gazetteer *gazetteer) reverseGeocode(point geo.Point) Address {
	area, isInArea := gazetteer.areas.findNearest(point)
	street, isOnStreet := gazetteer.streets.FindNearest(point)
	switch {
	case isOnStreet && isInArea:
		return Address{gazetteer.streetNames[street.LineIndex], area.Name, mapdata.FeatureStreet, point}
	case isOnStreet:
		return Address{gazetteer.streetNames[street.LineIndex], describeCity(point), mapdata.FeatureStreet, point}
	case isInArea:
		return Address{area.Name, area.Area, mapdata.FeatureArea, point}
	default:
		nearest, _ := bundledAreaIndex.findNearest(point)
		return Address{"Near " + nearest.Name, nearest.Area, mapdata.FeatureArea, point}
	}
}

// describeArea returns the neighbourhood or town of point, followed by its city or region.
func (gazetteer *gazetteer) describeArea(point geo.Point) string {
	if area, isInArea := gazetteer.areas.findNearest(point); isInArea {
		return area.FormatText()
	}
	return describeCity(point)
}

// describeCity returns the city of a nearby bundled neighbourhood, or else "near" and the nearest
// bundled name.
func describeCity(point geo.Point) string {
	if neighbourhood, isInCity := neighbourhoodIndex.findNearest(point); isInCity {
		return neighbourhood.Area
	}
	nearest, _ := bundledAreaIndex.findNearest(point)
	return "near " + nearest.Name
}
