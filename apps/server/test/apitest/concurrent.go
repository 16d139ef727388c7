package apitest

import (
	"encoding/json"
	"net/http"
	"runtime"
	"slices"
	"sync"

	"github.com/stretchr/testify/require"

	"soako/internal/openapi"
)

// SendConcurrently calls send from count goroutines at once and returns the responses by index.
func SendConcurrently(count int, send func(index int) *Response) []*Response {
	responses := make([]*Response, count)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = send(index) })
	}
	group.Wait()
	// A send that failed the test ended only its own goroutine, and left no response.
	if slices.Contains(responses, nil) {
		runtime.Goexit()
	}
	return responses
}

// GetErrorCode returns the code of an error response, and "" for a success.
func (r *Response) GetErrorCode() openapi.ErrorCode {
	var response openapi.ErrorResponse
	if r.Status >= http.StatusBadRequest {
		require.NoError(r.server.t, json.Unmarshal(r.Body, &response))
	}
	return response.Error.Code
}

// CountErrorCodes counts responses by GetErrorCode.
func CountErrorCodes(responses []*Response) map[openapi.ErrorCode]int {
	counts := map[openapi.ErrorCode]int{}
	for _, response := range responses {
		counts[response.GetErrorCode()]++
	}
	return counts
}
