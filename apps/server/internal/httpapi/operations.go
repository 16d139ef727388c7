package httpapi

import (
	"strings"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"soako/api"
)

// operationIndex maps a method and a Gin route pattern to its OpenAPI operation.
type operationIndex map[string]*routers.Route

func loadOperations() (operationIndex, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	toGinPattern := strings.NewReplacer("{", ":", "}", "")
	operations := operationIndex{}
	for path, item := range document.Paths.Map() {
		for method, operation := range item.Operations() {
			operations[method+" "+toGinPattern.Replace(path)] = &routers.Route{
				Spec: document, Path: path, PathItem: item, Method: method, Operation: operation,
			}
		}
	}
	return operations, nil
}

func (o operationIndex) getRoute(c *gin.Context) *routers.Route {
	return o[c.Request.Method+" "+c.FullPath()]
}
