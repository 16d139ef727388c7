package geocoding

import (
	"slices"
	"strings"

	"soako/internal/geo"
	"soako/internal/mapdata"
	"soako/internal/spatial"
)

const (
	streetRadiusMeters = 75
	areaRadiusMeters   = 3_000
	cityRadiusMeters   = 5_000
	// countryRadiusMeters spans Ghana's bounding box.
	countryRadiusMeters = 1_000_000
)

// namesakeRadiiMeters is how far a feature absorbs others of its name: the bus stops of a
// neighbourhood, the parts of a street, the car park of a mall.
var namesakeRadiiMeters = map[mapdata.FeatureKind]float64{
	mapdata.FeatureArea:     3_000,
	mapdata.FeatureStreet:   1_500,
	mapdata.FeatureLandmark: 300,
	mapdata.FeatureBusStop:  500,
}

// gazetteer holds every known name. It does not change after buildGazetteer.
type gazetteer struct {
	entries []entry
	terms   *termIndex

	streetNames []string
	streets     *spatial.LineIndex
	areas       entryIndex
}

type entry struct {
	Address
	alternativeNames string
}

// entryIndex finds the entry nearest to a point, within a fixed radius.
type entryIndex struct {
	entries []entry
	points  *spatial.LineIndex
}

var (
	neighbourhoodIndex = newEntryIndex(bundledNeighbourhoods, cityRadiusMeters)
	bundledAreaIndex   = newEntryIndex(bundledAreas, countryRadiusMeters)
)

func buildGazetteer(features []mapdata.MapFeature) *gazetteer {
	gazetteer := &gazetteer{}
	namesakes := map[string][]entry{}
	addEntry := func(candidate entry) {
		key := strings.Join(splitWords(candidate.Name), "")
		isAbsorbed := slices.ContainsFunc(namesakes[key], func(namesake entry) bool {
			return geo.DistanceMeters(namesake.Point, candidate.Point) <= namesakeRadiiMeters[namesake.Kind]
		})
		if !isAbsorbed {
			namesakes[key] = append(namesakes[key], candidate)
			gazetteer.entries = append(gazetteer.entries, candidate)
		}
	}
	addFeatures := func(kind mapdata.FeatureKind, describeArea func(geo.Point) string) {
		for _, feature := range features {
			if feature.Kind == kind {
				point := feature.Geometry[len(feature.Geometry)/2]
				addEntry(entry{Address{feature.Name, describeArea(point), kind, point}, feature.AlternativeNames})
			}
		}
	}

	for _, area := range bundledAreas {
		addEntry(area)
	}
	addFeatures(mapdata.FeatureArea, describeCity)
	gazetteer.areas = newEntryIndex(slices.Clone(gazetteer.entries), areaRadiusMeters)
	addFeatures(mapdata.FeatureStreet, gazetteer.describeArea)
	addFeatures(mapdata.FeatureLandmark, gazetteer.describeArea)
	addFeatures(mapdata.FeatureBusStop, gazetteer.describeArea)

	gazetteer.terms = buildTermIndex(gazetteer.entries)
	gazetteer.indexStreets(features)
	return gazetteer
}

func (gazetteer *gazetteer) indexStreets(features []mapdata.MapFeature) {
	var lines [][]geo.Point
	for _, feature := range features {
		if feature.Kind == mapdata.FeatureStreet {
			gazetteer.streetNames = append(gazetteer.streetNames, feature.Name)
			lines = append(lines, feature.Geometry)
		}
	}
	gazetteer.streets = spatial.NewLineIndex(lines, streetRadiusMeters)
}

func newEntryIndex(entries []entry, radiusMeters float64) entryIndex {
	lines := make([][]geo.Point, len(entries))
	for index, entry := range entries {
		lines[index] = []geo.Point{entry.Point}
	}
	return entryIndex{entries, spatial.NewLineIndex(lines, radiusMeters)}
}

func (index entryIndex) findNearest(point geo.Point) (entry, bool) {
	match, isFound := index.points.FindNearest(point)
	if !isFound {
		return entry{}, false
	}
	return index.entries[match.LineIndex], true
}
