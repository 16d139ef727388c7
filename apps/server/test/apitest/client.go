package apitest

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"net/url"

	"github.com/stretchr/testify/require"

	"soako/internal/openapi"
)

// Object is a JSON object in a request.
type Object = map[string]any

// Client sends requests as one user, or anonymously when Token is empty.
type Client struct {
	User  openapi.User
	Token string

	server  *Server
	headers map[string]string
}

// NewAnonymousClient returns a client without a session.
func (s *Server) NewAnonymousClient() *Client {
	return &Client{server: s}
}

// WithHeader returns a copy of the client that also sends the given header.
func (c *Client) WithHeader(name, value string) *Client {
	clone := *c
	clone.headers = map[string]string{}
	maps.Copy(clone.headers, c.headers)
	clone.headers[name] = value
	return &clone
}

// WithServer returns a copy of the client that talks to another replica.
func (c *Client) WithServer(server *Server) *Client {
	clone := *c
	clone.server = server
	return &clone
}

func (c *Client) Get(path string) *Response             { return c.Send(http.MethodGet, path, nil) }
func (c *Client) Delete(path string) *Response          { return c.Send(http.MethodDelete, path, nil) }
func (c *Client) Post(path string, body any) *Response  { return c.Send(http.MethodPost, path, body) }
func (c *Client) Put(path string, body any) *Response   { return c.Send(http.MethodPut, path, body) }
func (c *Client) Patch(path string, body any) *Response { return c.Send(http.MethodPatch, path, body) }

// Send sends body as JSON, or unchanged if it is a []byte, and checks the response against openapi.yaml.
func (c *Client) Send(method, path string, body any) *Response {
	t := c.server.t
	t.Helper()
	payload, isRaw := body.([]byte)
	if !isRaw && body != nil {
		var err error
		payload, err = json.Marshal(body)
		require.NoError(t, err)
	}
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, bytes.NewReader(payload))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	for name, value := range c.headers {
		request.Header.Set(name, value)
	}

	httpResponse, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	require.NoError(t, httpResponse.Body.Close())

	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, server: c.server}
	response.requireMatchesDocument(request)
	return response
}

// EncodeQuery returns parameters as a query string with its "?". A nil value is left out.
func EncodeQuery(parameters Object) string {
	values := url.Values{}
	for name, value := range Merge(parameters) {
		values.Set(name, fmt.Sprint(value))
	}
	return "?" + values.Encode()
}
