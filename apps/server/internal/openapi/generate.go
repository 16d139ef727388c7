// Package openapi holds the types and the handler interface generated from api/openapi.yaml.
package openapi

//go:generate go tool -modfile=../../tools.mod oapi-codegen -config oapi-codegen.yaml ../../api/openapi.yaml
