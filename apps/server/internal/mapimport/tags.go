package mapimport

import (
	"cmp"
	"slices"
	"strings"

	"github.com/paulmach/osm"

	"soako/internal/mapdata"
)

// roadClasses lists the highway values that a motor vehicle may drive on.
var roadClasses = map[string]mapdata.RoadClass{
	"motorway": mapdata.RoadMotorway, "motorway_link": mapdata.RoadMotorway,
	"trunk": mapdata.RoadTrunk, "trunk_link": mapdata.RoadTrunk,
	"primary": mapdata.RoadPrimary, "primary_link": mapdata.RoadPrimary,
	"secondary": mapdata.RoadSecondary, "secondary_link": mapdata.RoadSecondary,
	"tertiary": mapdata.RoadTertiary, "tertiary_link": mapdata.RoadTertiary,
	"unclassified": mapdata.RoadUnclassified, "road": mapdata.RoadUnclassified,
	"residential": mapdata.RoadResidential,
	"service":     mapdata.RoadService, "living_street": mapdata.RoadService,
}

var (
	areaValues = []string{"city", "town", "village", "hamlet", "suburb", "quarter", "neighbourhood", "locality"}
	// landmarkKeys are the keys of things that people give directions by.
	landmarkKeys = []string{
		"aeroway", "amenity", "building", "craft", "healthcare", "highway", "historic", "junction", "landuse",
		"leisure", "man_made", "office", "public_transport", "railway", "shop", "tourism",
	}
	alternativeNameKeys = []string{"alt_name", "short_name", "official_name", "loc_name", "old_name", "name:en"}
)

type direction int

const (
	bothDirections direction = iota
	forwardOnly
	backwardOnly
)

// getRoadClass returns the class of a drivable road, or false for any other way.
func getRoadClass(tags osm.Tags) (mapdata.RoadClass, bool) {
	class, isRoad := roadClasses[tags.Find("highway")]
	isClosed := func(key string) bool { return tags.Find(key) == "no" || tags.Find(key) == "private" }
	return class, isRoad && tags.Find("area") != "yes" && !isClosed("access") && !isClosed("motor_vehicle")
}

func getDirection(tags osm.Tags) direction {
	switch tags.Find("oneway") {
	case "yes", "true", "1":
		return forwardOnly
	case "-1":
		return backwardOnly
	case "no":
		return bothDirections
	}
	if junction := tags.Find("junction"); junction == "roundabout" || junction == "circular" || tags.Find("highway") == "motorway" {
		return forwardOnly
	}
	return bothDirections
}

// parseFeature returns the searchable feature that tags describe, without its geometry, or false
// if they describe none.
func parseFeature(tags osm.Tags, objectType osm.Type) (mapdata.MapFeature, bool) {
	name := cleanName(cmp.Or(tags.Find("name"), tags.Find("name:en")))
	kind, isSearchable := getFeatureKind(tags, objectType)
	if name == "" || !isSearchable {
		return mapdata.MapFeature{}, false
	}
	var alternativeNames []string
	for _, key := range alternativeNameKeys {
		if alternativeName := cleanName(tags.Find(key)); alternativeName != "" && alternativeName != name {
			alternativeNames = append(alternativeNames, alternativeName)
		}
	}
	return mapdata.MapFeature{Name: name, AlternativeNames: strings.Join(alternativeNames, ";"), Kind: kind}, true
}

func getFeatureKind(tags osm.Tags, objectType osm.Type) (mapdata.FeatureKind, bool) {
	switch {
	case slices.Contains(areaValues, tags.Find("place")):
		return mapdata.FeatureArea, true
	case tags.Find("highway") == "bus_stop" || tags.Find("public_transport") == "platform":
		return mapdata.FeatureBusStop, true
	case objectType == osm.TypeWay && tags.HasTag("highway"):
		return mapdata.FeatureStreet, true
	case objectType == osm.TypeWay && tags.Find("railway") == "rail":
		return "", false
	default:
		return mapdata.FeatureLandmark, slices.ContainsFunc(landmarkKeys, tags.HasTag)
	}
}

// cleanName collapses white space and removes the bytes that PostgreSQL refuses in text.
func cleanName(name string) string {
	return strings.Join(strings.Fields(strings.ToValidUTF8(strings.ReplaceAll(name, "\x00", ""), "")), " ")
}
