package geocoding

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/internal/geo"
	"soako/internal/mapdata"
)

var (
	osuPoint    = geo.Point{Lat: 5.561, Lng: -0.182}
	madinaPoint = geo.Point{Lat: 5.686, Lng: -0.168}
)

func newFeature(kind mapdata.FeatureKind, name string, points ...geo.Point) mapdata.MapFeature {
	return mapdata.MapFeature{Kind: kind, Name: name, Geometry: points}
}

func searchTexts(query string, origin geo.Point, features ...mapdata.MapFeature) []string {
	var texts []string
	for _, address := range buildGazetteer(features).searchAddresses(query, origin) {
		texts = append(texts, address.FormatText())
	}
	return texts
}

func TestSearchAddresses_FindsBundledAreaHoweverItIsTyped(t *testing.T) {
	for query, expectedText := range map[string]string{
		"  EAST   legon ":   "East Legon, Accra",
		"legon east":        "East Legon, Accra",
		"East Legon, Accra": "East Legon, Accra",
		"danso":             "Dansoman, Accra",
		"dansomn":           "Dansoman, Accra",
		"dnasoman":          "Dansoman, Accra",
		"kantonments":       "Cantonments, Accra",
		"cantom":            "Cantonments, Accra",
		"korle-bu":          "Korle Bu, Accra",
		"korlebu":           "Korle Bu, Accra",
		"la paz":            "Lapaz, Accra",
		"Sakumɔnɔ":          "Sakumono, Tema",
		"KANƐSHIƐ":          "Kaneshie, Accra",
		"Labóne":            "Labone, Accra",
		"labadi":            "La, Accra",
		"comm 25":           "Community 25, Tema",
		"community 1":       "Community 1, Tema",
		"bantama kumasi":    "Bantama, Kumasi",
		"kumasi":            "Kumasi, Ashanti Region",
		"osu 👍🏾":            "Osu, Accra",
	} {
		t.Run(query, func(t *testing.T) {
			actualTexts := searchTexts(query, accraCentre)

			require.NotEmpty(t, actualTexts)
			assert.Equal(t, expectedText, actualTexts[0])
		})
	}
}

func TestSearchAddresses_InterpretsNoWildcard(t *testing.T) {
	for _, query := range []string{"100%_", "%", "___", ".*", `\`, "'; --", "👍🏾", " ", strings.Repeat("z", 200)} {
		assert.Empty(t, searchTexts(query, accraCentre), "query %q", query)
	}
}

func TestSearchAddresses_RanksNearestNamesakeFirst(t *testing.T) {
	features := []mapdata.MapFeature{
		newFeature(mapdata.FeatureLandmark, "Goil", osuPoint),
		newFeature(mapdata.FeatureLandmark, "Goil", madinaPoint),
	}

	assert.Equal(t, []string{"Goil, Osu, Accra", "Goil, Madina, Accra"}, searchTexts("goil", osuPoint, features...))
	assert.Equal(t, []string{"Goil, Madina, Accra", "Goil, Osu, Accra"}, searchTexts("goil", madinaPoint, features...))
}

func TestSearchAddresses_PrefersNamedAreaToDistance(t *testing.T) {
	actualTexts := searchTexts("goil madina", osuPoint,
		newFeature(mapdata.FeatureLandmark, "Goil", osuPoint),
		newFeature(mapdata.FeatureLandmark, "Goil", madinaPoint))

	assert.Equal(t, []string{"Goil, Madina, Accra"}, actualTexts)
}

func TestSearchAddresses_RanksWholeNameAboveNameWithArea(t *testing.T) {
	actualTexts := searchTexts("accra mall", osuPoint, newFeature(mapdata.FeatureLandmark, "Accra Mall", madinaPoint))

	assert.Equal(t, []string{"Accra Mall, Madina, Accra", "Mallam, Accra"}, actualTexts)
}

func TestSearchAddresses_ListsAreaOnceDespiteNamesakeBusStop(t *testing.T) {
	actualTexts := searchTexts("madina", osuPoint,
		newFeature(mapdata.FeatureBusStop, "Madina", madinaPoint),
		newFeature(mapdata.FeatureArea, "MADINA", madinaPoint))

	assert.Equal(t, []string{"Madina, Accra"}, actualTexts)
}

func TestSearchAddresses_ReadsSpokenStreetAddress(t *testing.T) {
	street := newFeature(mapdata.FeatureStreet, "St. Paul's Road", osuPoint, osuPoint)

	assert.Equal(t, []string{"St. Paul's Road, Osu, Accra"}, searchTexts("House 12, st pauls rd", osuPoint, street))
}

func FuzzSearchAddresses(f *testing.F) {
	for _, query := range []string{"east legon", "100%_", "Ɔsɛi O'Brien", "\xff\x00", "ﷺ", strings.Repeat("a ", 100)} {
		f.Add(query)
	}
	gazetteer := buildGazetteer(nil)
	f.Fuzz(func(t *testing.T, query string) {
		addresses := gazetteer.searchAddresses(query, accraCentre)

		assert.LessOrEqual(t, len(addresses), resultLimit)
		assert.Equal(t, addresses, gazetteer.searchAddresses(" "+query+" % ", accraCentre))
	})
}
