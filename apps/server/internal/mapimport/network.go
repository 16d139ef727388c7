package mapimport

import (
	"cmp"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/paulmach/osm"

	"soako/internal/mapdata"
)

// buildRoadNetwork returns the segments of the largest network in which every junction can be
// reached from every other. A point that snapped to any other road would have no route.
func (extract *extract) buildRoadNetwork() []mapdata.RoadSegment {
	extract.sortRoadsByTile()
	segments := extract.splitRoads()
	isConnected := findLargestComponent(segments)
	junctions := numbering[int32]{}
	var network []mapdata.RoadSegment
	for _, segment := range segments {
		if isConnected[segment.FromNode] && isConnected[segment.ToNode] {
			segment.ID = int32(len(network) + 1)
			segment.FromNode, segment.ToNode = junctions.getNumber(segment.FromNode), junctions.getNumber(segment.ToNode)
			network = append(network, segment)
		}
	}
	return network
}

// sortRoadsByTile gives nearby junctions nearby numbers, which saves route search cache misses.
func (extract *extract) sortRoadsByTile() {
	const zoom = 17
	for index, road := range extract.roads {
		point := extract.points[road.nodeIDs[0]]
		extract.roads[index].quadkey = maptile.At(orb.Point{point.Lng, point.Lat}, zoom).Quadkey()
	}
	slices.SortStableFunc(extract.roads, func(a, b road) int { return cmp.Compare(a.quadkey, b.quadkey) })
}

// splitRoads cuts each road at its junctions, and where the extract's boundary interrupts it.
func (extract *extract) splitRoads() []mapdata.RoadSegment {
	useCounts := make(map[osm.NodeID]int32, len(extract.points))
	for _, road := range extract.roads {
		for _, nodeID := range road.nodeIDs {
			useCounts[nodeID]++
		}
	}

	junctions := numbering[osm.NodeID]{}
	var segments []mapdata.RoadSegment
	for _, road := range extract.roads {
		hasPoint := func(index int) bool {
			return index < len(road.nodeIDs) && extract.points[road.nodeIDs[index]].IsInGhana()
		}
		var geometry mapdata.Geometry
		for index, nodeID := range road.nodeIDs {
			if !hasPoint(index) {
				geometry = nil
				continue
			}
			point := extract.points[nodeID]
			geometry = append(geometry, point)
			if len(geometry) > 1 && (useCounts[nodeID] > 1 || !hasPoint(index+1)) {
				segments = append(segments, mapdata.RoadSegment{
					FromNode: junctions.getNumber(road.nodeIDs[index+1-len(geometry)]),
					ToNode:   junctions.getNumber(nodeID),
					Class:    road.class,
					IsOneWay: road.isOneWay,
					Geometry: geometry,
				})
				geometry = mapdata.Geometry{point}
			}
		}
	}
	return segments
}

// numbering gives consecutive numbers from 0 to keys, in the order of their first use.
type numbering[Key comparable] map[Key]int32

func (numbers numbering[Key]) getNumber(key Key) int32 {
	if _, exists := numbers[key]; !exists {
		numbers[key] = int32(len(numbers))
	}
	return numbers[key]
}
