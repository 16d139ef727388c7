package mapimport

import (
	"slices"

	"soako/internal/mapdata"
)

// findLargestComponent reports for each junction whether it is in the largest strongly connected
// component. It uses Kosaraju's algorithm.
func findLargestComponent(segments []mapdata.RoadSegment) []bool {
	junctionCount := mapdata.CountJunctions(segments)
	successors, predecessors := make([][]int32, junctionCount), make([][]int32, junctionCount)
	addEdge := func(from, to int32) {
		successors[from] = append(successors[from], to)
		predecessors[to] = append(predecessors[to], from)
	}
	for _, segment := range segments {
		addEdge(segment.FromNode, segment.ToNode)
		if !segment.IsOneWay {
			addEdge(segment.ToNode, segment.FromNode)
		}
	}

	var postorder []int32
	isVisited := make([]bool, junctionCount)
	for _, segment := range segments {
		postorder = appendPostorder(postorder, segment.FromNode, successors, isVisited)
	}

	var largestComponent []int32
	clear(isVisited)
	for _, node := range slices.Backward(postorder) {
		if component := appendPostorder(nil, node, predecessors, isVisited); len(component) > len(largestComponent) {
			largestComponent = component
		}
	}

	isMember := make([]bool, junctionCount)
	for _, node := range largestComponent {
		isMember[node] = true
	}
	return isMember
}

// appendPostorder appends the unvisited junctions that are reachable from node, depth first.
func appendPostorder(nodes []int32, node int32, neighbours [][]int32, isVisited []bool) []int32 {
	if isVisited[node] {
		return nodes
	}
	isVisited[node] = true
	for _, neighbour := range neighbours[node] {
		nodes = appendPostorder(nodes, neighbour, neighbours, isVisited)
	}
	return append(nodes, node)
}
