package apitest

import (
	"bytes"
	"strings"
	"sync"
)

// LogBuffer collects the server's log. It is safe for concurrent use.
type LogBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *LogBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(line)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}

// GetErrors returns the lines logged at error level.
func (b *LogBuffer) GetErrors() string {
	var lines strings.Builder
	for line := range strings.Lines(b.String()) {
		if strings.Contains(line, `"level":"ERROR"`) {
			lines.WriteString(line)
		}
	}
	return lines.String()
}
