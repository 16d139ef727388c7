package geocoding

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"slices"

	"soako/internal/geo"
	"soako/internal/mapdata"
)

// docs/maps.md credits the sources of both files and says how to regenerate the towns.
var (
	//go:embed data/neighbourhoods.json
	neighbourhoodsJSON []byte
	//go:embed data/towns.json
	townsJSON []byte
)

var (
	bundledNeighbourhoods = mustParseBundledAreas(neighbourhoodsJSON)
	bundledTowns          = mustParseBundledAreas(townsJSON)
	// The neighbourhoods come first so that they replace the less precise towns of the same name.
	bundledAreas = slices.Concat(bundledNeighbourhoods, bundledTowns)
)

func mustParseBundledAreas(content []byte) []entry {
	var rows []struct {
		Name, AlternativeNames, Area string
		Lat, Lng                     float64
	}
	if err := json.Unmarshal(content, &rows); err != nil {
		panic(fmt.Errorf("parse the embedded address data: %w", err))
	}
	entries := make([]entry, len(rows))
	for index, row := range rows {
		address := Address{row.Name, row.Area, mapdata.FeatureArea, geo.Point{Lat: row.Lat, Lng: row.Lng}}
		entries[index] = entry{address, row.AlternativeNames}
	}
	return entries
}
