package routing

// priorityQueue is a binary min-heap of junctions. container/heap would allocate on every push.
type priorityQueue []queueItem

type queueItem struct {
	priority float64
	node     int32
}

func (queue *priorityQueue) push(node int32, priority float64) {
	items := append(*queue, queueItem{priority, node})
	for index := len(items) - 1; index > 0; {
		parent := (index - 1) / 2
		if items[parent].priority <= items[index].priority {
			break
		}
		items[parent], items[index] = items[index], items[parent]
		index = parent
	}
	*queue = items
}

// pop removes and returns the junction with the lowest priority.
func (queue *priorityQueue) pop() int32 {
	items := *queue
	node := items[0].node
	items[0] = items[len(items)-1]
	items = items[:len(items)-1]
	for index, child := 0, 1; child < len(items); index, child = child, 2*child+1 {
		if child+1 < len(items) && items[child+1].priority < items[child].priority {
			child++
		}
		if items[index].priority <= items[child].priority {
			break
		}
		items[index], items[child] = items[child], items[index]
	}
	*queue = items
	return node
}
