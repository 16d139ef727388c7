// Package mapdata stores the imported OpenStreetMap data and tells its readers when it changes.
package mapdata

// RoadClass groups OpenStreetMap highway values that share a driving speed.
type RoadClass string

// Road classes, from the fastest to the slowest.
const (
	RoadMotorway     RoadClass = "motorway"
	RoadTrunk        RoadClass = "trunk"
	RoadPrimary      RoadClass = "primary"
	RoadSecondary    RoadClass = "secondary"
	RoadTertiary     RoadClass = "tertiary"
	RoadUnclassified RoadClass = "unclassified"
	RoadResidential  RoadClass = "residential"
	RoadService      RoadClass = "service"
)

// RoadSegment is a road between two junctions. Junctions are numbered from 0 without gaps.
// Geometry runs from FromNode to ToNode, which is also the direction of a one-way segment.
type RoadSegment struct {
	ID       int32 `gorm:"autoIncrement:false"`
	FromNode int32
	ToNode   int32
	Class    RoadClass
	IsOneWay bool
	Geometry Geometry `gorm:"type:text"`
}

// FeatureKind says what a named feature is.
type FeatureKind string

// Feature kinds. An area is a city, town, village or neighbourhood.
const (
	FeatureArea     FeatureKind = "area"
	FeatureStreet   FeatureKind = "street"
	FeatureLandmark FeatureKind = "landmark"
	FeatureBusStop  FeatureKind = "bus_stop"
)

// MapFeature is a searchable name. Geometry is a line for a street and one point otherwise.
type MapFeature struct {
	ID   int32 `gorm:"autoIncrement:false"`
	Name string
	// AlternativeNames is separated by semicolons, as in OpenStreetMap.
	AlternativeNames string
	Kind             FeatureKind
	Geometry         Geometry `gorm:"type:text"`
}

// Dataset is the content of one import.
type Dataset struct {
	FileName string
	Segments []RoadSegment
	Features []MapFeature
}

// CountJunctions returns the number of junctions that segments refer to.
func CountJunctions(segments []RoadSegment) int {
	var count int32
	for _, segment := range segments {
		count = max(count, segment.FromNode+1, segment.ToNode+1)
	}
	return int(count)
}
