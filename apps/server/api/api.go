// Package api embeds the OpenAPI document.
package api

import (
	_ "embed"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:embed openapi.yaml
var source []byte

// LoadDocument parses openapi.yaml once. Callers must not modify the result.
var LoadDocument = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(source)
})
