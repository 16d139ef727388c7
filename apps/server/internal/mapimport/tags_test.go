package mapimport

import (
	"strings"
	"testing"

	"github.com/paulmach/osm"
	"github.com/stretchr/testify/assert"
)

func parseTags(text string) osm.Tags {
	var tags osm.Tags
	for pair := range strings.FieldsSeq(text) {
		key, value, _ := strings.Cut(pair, "=")
		tags = append(tags, osm.Tag{Key: key, Value: value})
	}
	return tags
}

func TestGetRoadClass_AcceptsOnlyPublicMotorRoads(t *testing.T) {
	for tags, isExpectedRoad := range map[string]bool{
		"highway=trunk_link":                        true,
		"highway=living_street":                     true,
		"highway=service access=customers":          true,
		"highway=track":                             false,
		"highway=footway":                           false,
		"highway=service area=yes":                  false,
		"highway=service access=no":                 false,
		"highway=service access=private":            false,
		"highway=residential motor_vehicle=no":      false,
		"highway=residential motor_vehicle=private": false,
	} {
		_, isActualRoad := getRoadClass(parseTags(tags))

		assert.Equal(t, isExpectedRoad, isActualRoad, tags)
	}
}

func TestGetDirection_PrefersOnewayTagToImpliedDirection(t *testing.T) {
	for tags, expectedDirection := range map[string]direction{
		"highway=primary":               bothDirections,
		"oneway=yes":                    forwardOnly,
		"oneway=true":                   forwardOnly,
		"oneway=1":                      forwardOnly,
		"oneway=-1":                     backwardOnly,
		"highway=motorway":              forwardOnly,
		"junction=roundabout":           forwardOnly,
		"junction=circular":             forwardOnly,
		"junction=roundabout oneway=no": bothDirections,
	} {
		assert.Equal(t, expectedDirection, getDirection(parseTags(tags)), tags)
	}
}
