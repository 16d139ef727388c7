package routing

import (
	"math"
	"slices"
)

// search is the working memory of one A* query. It is pooled because it has an element for every
// junction, of which a query visits few.
type search struct {
	graph        *graph
	target       vector
	labels       []label
	visitedNodes []int32
	queue        priorityQueue
}

// label is the shortest known way to a junction.
type label struct {
	distanceMeters float64
	// edgeIndex is the last edge of the way, or noEdge if the way is a departure alone.
	edgeIndex      int32
	departureIndex int8
	isSettled      bool
}

const noEdge = -1

var unvisitedLabel = label{distanceMeters: math.Inf(1)}

func newSearch(graph *graph) *search {
	return &search{graph: graph, labels: slices.Repeat([]label{unvisitedLabel}, len(graph.vectors))}
}

// findShortestPath returns the legs from origin to destination, or nil if there is no way.
func (graph *graph) findShortestPath(origin, destination position) []leg {
	search := graph.searchPool.Get().(*search)
	defer graph.searchPool.Put(search)
	search.reset(convertToVector(destination.point))

	departures, arrivals := listDepartures(origin), listArrivals(destination)
	for index, departure := range departures {
		search.relaxNode(departure.node, label{distanceMeters: departure.calculateCost(), edgeIndex: noEdge, departureIndex: int8(index)})
	}

	directLeg := leg{origin, destination}
	shortestMeters := directLeg.calculateCost()
	var shortestArrival *junctionLeg
	for len(search.queue) > 0 && search.queue[0].priority < shortestMeters {
		node := search.queue.pop()
		search.settleNode(node)
		for index := range arrivals {
			if arrivals[index].node != node {
				continue
			}
			if totalMeters := search.labels[node].distanceMeters + arrivals[index].calculateCost(); totalMeters < shortestMeters {
				shortestMeters, shortestArrival = totalMeters, &arrivals[index]
			}
		}
	}

	switch {
	case shortestArrival != nil:
		return search.traceLegs(departures, *shortestArrival)
	case math.IsInf(shortestMeters, 1):
		return nil
	default:
		return []leg{directLeg}
	}
}

func (search *search) reset(target vector) {
	for _, node := range search.visitedNodes {
		search.labels[node] = unvisitedLabel
	}
	search.target, search.visitedNodes, search.queue = target, search.visitedNodes[:0], search.queue[:0]
}

// relaxNode records candidate as the way to node if it is the shortest so far.
func (search *search) relaxNode(node int32, candidate label) {
	if candidate.distanceMeters >= search.labels[node].distanceMeters {
		return
	}
	search.labels[node] = candidate
	search.visitedNodes = append(search.visitedNodes, node)
	search.queue.push(node, candidate.distanceMeters+measureChord(search.graph.vectors[node], search.target))
}

// settleNode follows the edges that leave node. A node that is queued twice is settled once.
func (search *search) settleNode(node int32) {
	current := &search.labels[node]
	if current.isSettled {
		return
	}
	current.isSettled = true
	for edgeIndex := search.graph.firstEdges[node]; edgeIndex < search.graph.firstEdges[node+1]; edgeIndex++ {
		edge := &search.graph.edges[edgeIndex]
		search.relaxNode(edge.targetNode, label{distanceMeters: current.distanceMeters + edge.lengthMeters, edgeIndex: edgeIndex})
	}
}

func (search *search) traceLegs(departures [2]junctionLeg, arrival junctionLeg) []leg {
	legs := []leg{arrival.leg}
	current := search.labels[arrival.node]
	for current.edgeIndex != noEdge {
		edge := search.graph.edges[current.edgeIndex]
		legs = append(legs, edge.toLeg())
		current = search.labels[edge.getSourceNode()]
	}
	legs = append(legs, departures[current.departureIndex].leg)
	slices.Reverse(legs)
	return legs
}
