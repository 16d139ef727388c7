package realtime

import "sync"

const maxQueuedFrames = 128

// sendQueue writes one socket's frames in order. Its goroutine runs only while frames are waiting,
// so an idle socket costs neither a stack nor a buffer.
type sendQueue struct {
	mutex      sync.Mutex
	frames     [][]byte
	writeFrame func([]byte)
	isDraining bool
}

// setWriter starts the writing. Until then, frames wait.
func (q *sendQueue) setWriter(writeFrame func([]byte)) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.writeFrame = writeFrame
	q.startDraining()
}

// pushFrame never blocks, and reports false if the queue is full.
func (q *sendQueue) pushFrame(frame []byte) bool {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if len(q.frames) >= maxQueuedFrames {
		return false
	}
	q.frames = append(q.frames, frame)
	q.startDraining()
	return true
}

// startDraining needs the mutex. It starts at most one goroutine, because gorilla/websocket allows one writer.
func (q *sendQueue) startDraining() {
	if q.isDraining || q.writeFrame == nil || len(q.frames) == 0 {
		return
	}
	q.isDraining = true
	go func() {
		for frame, ok := q.popFrame(); ok; frame, ok = q.popFrame() {
			q.writeFrame(frame)
		}
	}()
}

// popFrame ends the draining when it finds the queue empty.
func (q *sendQueue) popFrame() ([]byte, bool) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if len(q.frames) == 0 {
		q.frames, q.isDraining = nil, false
		return nil, false
	}
	frame := q.frames[0]
	q.frames = q.frames[1:]
	return frame, true
}
