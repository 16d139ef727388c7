package mapimport

import (
	"fmt"

	"github.com/paulmach/osm"
)

const (
	// orphanSampleInterval limits memory: only node ids that it divides are counted.
	orphanSampleInterval = 64
	// A complete file has a few orphans, left by mapping mistakes.
	orphanCountLimit = 10
	orphanShareLimit = 0.01
)

// orphanCounter detects a PBF file that was cut between two blocks, which is still well-formed
// because the format has no end marker. Nodes precede ways in a file, so the cut leaves orphans:
// nodes without tags that no way uses.
type orphanCounter struct {
	usedNodeIDs            map[osm.NodeID]bool
	nodeCount, orphanCount int
}

func (counter *orphanCounter) addWay(way *osm.Way) {
	for _, node := range way.Nodes {
		if node.ID%orphanSampleInterval == 0 {
			counter.usedNodeIDs[node.ID] = true
		}
	}
}

// addNode must be called after every call of addWay.
func (counter *orphanCounter) addNode(node *osm.Node) {
	if node.ID%orphanSampleInterval != 0 || len(node.Tags) > 0 {
		return
	}
	counter.nodeCount++
	if !counter.usedNodeIDs[node.ID] {
		counter.orphanCount++
	}
}

func (counter *orphanCounter) checkCompleteness() error {
	if counter.orphanCount > orphanCountLimit && float64(counter.orphanCount) > orphanShareLimit*float64(counter.nodeCount) {
		return fmt.Errorf("file is truncated: %d of %d sampled nodes belong to no way", counter.orphanCount, counter.nodeCount)
	}
	return nil
}
