package geocoding

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"soako/internal/geo"
	"soako/internal/mapdata"
)

func TestReverseGeocode_UsesMostPreciseNameNearby(t *testing.T) {
	gazetteer := buildGazetteer([]mapdata.MapFeature{
		newFeature(mapdata.FeatureStreet, "Anumansa Street", geo.Point{Lat: 5.560, Lng: -0.183}, geo.Point{Lat: 5.560, Lng: -0.180}),
		newFeature(mapdata.FeatureStreet, "Farm Road", geo.Point{Lat: 9.5, Lng: 0.1}, geo.Point{Lat: 9.5, Lng: 0.2}),
	})
	for expectedText, point := range map[string]geo.Point{
		"Anumansa Street, Osu":        {Lat: 5.5603, Lng: -0.1815},
		"Osu, Accra":                  {Lat: 5.562, Lng: -0.1815},
		"Community 1, Tema":           {Lat: 5.645, Lng: 0},
		"Yendi, Northern Region":      {Lat: 9.44, Lng: -0.01},
		"Farm Road, near Yendi":       {Lat: 9.5, Lng: 0.15},
		"Near Yendi, Northern Region": {Lat: 9.52, Lng: 0.15},
	} {
		assert.Equal(t, expectedText, gazetteer.reverseGeocode(point).FormatText())
	}
}

func TestBundledAreas_AreInGhanaAndHaveAnArea(t *testing.T) {
	assert.Greater(t, len(bundledAreas), 200)
	for _, area := range bundledAreas {
		assert.True(t, area.Point.IsInGhana(), area.Name)
		assert.NotEmpty(t, area.Area, area.Name)
	}
}
