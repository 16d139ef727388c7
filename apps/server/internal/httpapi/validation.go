package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"soako/internal/apperror"
	"soako/internal/openapi"
)

func init() {
	// kin-openapi leaves this format unchecked until it is registered.
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewRegexpFormatValidator(
		`^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$`))
	openapi3filter.RegisterBodyDecoder("application/json", decodeStrictJSON)
}

// decodeStrictJSON refuses what the default decoder lets through: trailing text, and invalid UTF-8, which it replaces.
func decodeStrictJSON(
	body io.Reader, header http.Header, schema *openapi3.SchemaRef, getEncoding openapi3filter.EncodingFn,
) (any, error) {
	content, err := io.ReadAll(body)
	if err != nil {
		return nil, err
	}
	if !utf8.Valid(content) || !json.Valid(content) {
		return nil, errors.New("the body is not one JSON value in UTF-8")
	}
	return openapi3filter.JSONBodyDecoder(bytes.NewReader(content), header, schema, getEncoding)
}

// validateRequests enforces the constraints of the OpenAPI document, which the generated code does not.
func validateRequests(operations operationIndex) gin.HandlerFunc {
	options := &openapi3filter.Options{
		AuthenticationFunc:  openapi3filter.NoopAuthenticationFunc,
		KeepValidatedValue:  true,
		SkipSettingDefaults: true,
	}
	return func(c *gin.Context) {
		removeEmptyParameters(c.Request.URL)
		pathParams := make(map[string]string, len(c.Params))
		for _, param := range c.Params {
			pathParams[param.Key] = param.Value
		}
		err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
			Request: c.Request, PathParams: pathParams, Route: operations.getRoute(c), Options: options,
		})
		if err != nil {
			abortWithError(c, describeValidationError(err))
		}
	}
}

// removeEmptyParameters makes "?after=" mean the same as no parameter, since clients fill in URL templates that way.
func removeEmptyParameters(address *url.URL) {
	parameters := strings.Split(address.RawQuery, "&")
	address.RawQuery = strings.Join(slices.DeleteFunc(parameters, func(parameter string) bool {
		_, value, _ := strings.Cut(parameter, "=")
		return value == ""
	}), "&")
}

// describeValidationError names the field and the broken rule. The library's own text holds the submitted
// value, which may be a password.
func describeValidationError(err error) error {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return tooLarge
	}
	field, problem := "body", "is missing or malformed"
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		field = requestError.Parameter.Name
	}
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		problem = "is invalid: " + schemaError.Reason
		if path := schemaError.JSONPointer(); len(path) > 0 {
			field = strings.Join(path, ".")
		}
	}
	return apperror.NewInvalidField(field, problem)
}

// abortWithUnreadableRequest answers a request that passed validation and still could not be bound,
// such as a date of 31 February.
func abortWithUnreadableRequest(c *gin.Context, _ error) {
	abortWithError(c, apperror.New(openapi.ErrorCodeInvalidRequest, "a value does not fit its declared type"))
}
