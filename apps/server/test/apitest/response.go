package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"soako/api"
	"soako/internal/openapi"
)

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	server *Server
}

// RequireSuccess fails the test unless the status is 2xx.
func (r *Response) RequireSuccess() *Response {
	r.server.t.Helper()
	if r.Status >= http.StatusMultipleChoices {
		r.server.t.Fatalf("expected a 2xx status, actual %d %s\n%s", r.Status, r.Body, r.server.Log.GetErrors())
	}
	return r
}

// RequireError fails the test unless the response is an error with the expected code.
func (r *Response) RequireError(expectedCode openapi.ErrorCode) openapi.ErrorBody {
	r.server.t.Helper()
	var response openapi.ErrorResponse
	require.GreaterOrEqual(r.server.t, r.Status, http.StatusBadRequest, "body: %s", r.Body)
	require.NoError(r.server.t, json.Unmarshal(r.Body, &response))
	require.Equal(r.server.t, expectedCode, response.Error.Code, "body: %s\n%s", r.Body, r.server.Log.GetErrors())
	return response.Error
}

// Decode requires a 2xx status and returns the body.
func Decode[T any](r *Response) T {
	r.server.t.Helper()
	var value T
	require.NoError(r.server.t, json.Unmarshal(r.RequireSuccess().Body, &value))
	return value
}

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

func (r *Response) requireMatchesDocument(request *http.Request) {
	t := r.server.t
	t.Helper()
	router, err := loadRouter()
	require.NoError(t, err)
	route, pathParams, err := router.FindRoute(request)
	if err != nil {
		require.GreaterOrEqual(t, r.Status, http.StatusBadRequest, "%s is not in openapi.yaml", request.URL.Path)
		return
	}
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route, PathParams: pathParams},
		Status:                 r.Status,
		Header:                 r.Header,
		Body:                   io.NopCloser(bytes.NewReader(r.Body)),
		Options:                &openapi3filter.Options{ExcludeResponseBody: r.Header.Get("Content-Type") == "image/jpeg"},
	}))
}
