package mapimport

import (
	"context"
	"slices"

	"github.com/paulmach/osm"

	"soako/internal/geo"
	"soako/internal/mapdata"
)

// extract is the part of an OpenStreetMap file that the import needs.
type extract struct {
	roads    []road
	outlines []outline
	features []mapdata.MapFeature
	// points holds the nodes of roads and outlines. A node that the file lacks, or that lies
	// outside Ghana, keeps the zero point.
	points map[osm.NodeID]geo.Point
	// multipolygons holds each named multipolygon under the id of its first outer way.
	multipolygons map[osm.WayID]mapdata.MapFeature
	orphans       orphanCounter
}

// road is a drivable way. Its nodes are in driving order if it is one-way.
type road struct {
	nodeIDs  []osm.NodeID
	class    mapdata.RoadClass
	isOneWay bool
	quadkey  uint64
}

// outline is a named feature whose geometry is a way.
type outline struct {
	feature mapdata.MapFeature
	nodeIDs []osm.NodeID
}

// readExtract reads the file three times, from the objects that refer to others to those referred
// to. That keeps the nodes of unnamed buildings, which are most of a file, out of memory.
func readExtract(ctx context.Context, path string, reportProgress func(format string, arguments ...any)) (*extract, error) {
	extract := &extract{
		points:        map[osm.NodeID]geo.Point{},
		multipolygons: map[osm.WayID]mapdata.MapFeature{},
		orphans:       orphanCounter{usedNodeIDs: map[osm.NodeID]bool{}},
	}
	reportProgress("Reading relations")
	if err := scanObjects(ctx, path, extract.addRelation); err != nil {
		return nil, err
	}
	reportProgress("Reading ways")
	if err := scanObjects(ctx, path, extract.addWay); err != nil {
		return nil, err
	}
	reportProgress("Reading the nodes of %d roads and %d named ways", len(extract.roads), len(extract.outlines))
	if err := scanObjects(ctx, path, extract.addNode); err != nil {
		return nil, err
	}
	return extract, extract.orphans.checkCompleteness()
}

func (extract *extract) addRelation(relation *osm.Relation) {
	feature, isFeature := parseFeature(relation.Tags, osm.TypeRelation)
	outerIndex := slices.IndexFunc(relation.Members, func(member osm.Member) bool {
		return member.Type == osm.TypeWay && member.Role == "outer"
	})
	if isFeature && relation.Tags.Find("type") == "multipolygon" && outerIndex >= 0 {
		extract.multipolygons[osm.WayID(relation.Members[outerIndex].Ref)] = feature
	}
}

func (extract *extract) addWay(way *osm.Way) {
	extract.orphans.addWay(way)
	if class, isRoad := getRoadClass(way.Tags); isRoad && len(way.Nodes) > 1 {
		nodeIDs, direction := extract.requestNodes(way), getDirection(way.Tags)
		if direction == backwardOnly {
			slices.Reverse(nodeIDs)
		}
		extract.roads = append(extract.roads, road{nodeIDs: nodeIDs, class: class, isOneWay: direction != bothDirections})
	}
	if feature, isFeature := parseFeature(way.Tags, osm.TypeWay); isFeature {
		extract.outlines = append(extract.outlines, outline{feature, extract.requestNodes(way)})
	}
	if feature, isOuterWay := extract.multipolygons[way.ID]; isOuterWay {
		extract.outlines = append(extract.outlines, outline{feature, extract.requestNodes(way)})
	}
}

// requestNodes returns the node ids of way, and makes addNode keep their points.
func (extract *extract) requestNodes(way *osm.Way) []osm.NodeID {
	nodeIDs := way.Nodes.NodeIDs()
	for _, nodeID := range nodeIDs {
		extract.points[nodeID] = geo.Point{}
	}
	return nodeIDs
}

func (extract *extract) addNode(node *osm.Node) {
	extract.orphans.addNode(node)
	point := geo.Point{Lat: node.Lat, Lng: node.Lon}
	if !point.IsInGhana() {
		return
	}
	if _, isRequested := extract.points[node.ID]; isRequested {
		extract.points[node.ID] = point
	}
	if feature, isFeature := parseFeature(node.Tags, osm.TypeNode); isFeature {
		feature.Geometry = mapdata.Geometry{point}
		extract.features = append(extract.features, feature)
	}
}

// listFeatures returns the named nodes and outlines, numbered from 1.
func (extract *extract) listFeatures() []mapdata.MapFeature {
	features := slices.Clone(extract.features)
	for _, outline := range extract.outlines {
		feature := outline.feature
		for _, nodeID := range outline.nodeIDs {
			if point := extract.points[nodeID]; point.IsInGhana() {
				feature.Geometry = append(feature.Geometry, point)
			}
		}
		if len(feature.Geometry) == 0 {
			continue
		}
		if feature.Kind != mapdata.FeatureStreet {
			feature.Geometry = mapdata.Geometry{calculateCentre(feature.Geometry)}
		}
		features = append(features, feature)
	}
	for index := range features {
		features[index].ID = int32(index + 1)
	}
	return features
}

func calculateCentre(points []geo.Point) geo.Point {
	var sum geo.Point
	for _, point := range points {
		sum.Lat += point.Lat
		sum.Lng += point.Lng
	}
	return geo.Point{Lat: sum.Lat / float64(len(points)), Lng: sum.Lng / float64(len(points))}
}
