package api_test

import (
	"encoding/json"
	"maps"
	"math/rand/v2"
	"net/http"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"soako/test/apitest"
)

const (
	malformedInputSeed = 20270111
	// Every field meets every value once. These requests then combine two such changes.
	combinationsPerOperation = 20
)

var (
	malformedValues = []string{
		`null`, `true`, `[]`, `{}`, `[null]`, `-1`, `0`, `0.5`, `1e308`, `1e999`, `99999999999999999999`,
		`""`, `" "`, `"a\u0000b"`, "\"\xff\xfe\"", `"\ud800"`, `"' OR 1=1 --"`, `"100%_"`, `"@name ?"`, `"NaN"`,
		`"-0.01"`, `"9999999999.99"`, `"0000-01-01T00:00:00Z"`, `"9999-12-31T23:59:59-23:59"`, `"2027-02-31T00:00:00Z"`,
		`"00000000-0000-0000-0000-000000000000"`, `"` + strings.Repeat("ɛ", 2000) + `"`,
	}
	malformedBodies = []string{``, `{`, `null`, `[]`, `"text"`, `{"unknown": 1}`, `{} {}`, "{\"name\": \"\xff\"}", "\x00", strings.Repeat(`{"a":`, 12000)}
	uuidPattern     = regexp.MustCompile(`[0-9a-f-]{36}`)
)

// listFieldPaths returns the path of every field of object, nested ones included.
func listFieldPaths(object apitest.Object) [][]string {
	var paths [][]string
	for _, name := range slices.Sorted(maps.Keys(object)) {
		paths = append(paths, []string{name})
		if nested, ok := object[name].(apitest.Object); ok {
			for _, path := range listFieldPaths(nested) {
				paths = append(paths, append([]string{name}, path...))
			}
		}
	}
	return paths
}

func replaceField(object apitest.Object, path []string, rawValue string) apitest.Object {
	var value any = json.RawMessage(rawValue)
	if nested, ok := object[path[0]].(apitest.Object); ok && len(path) > 1 {
		value = replaceField(nested, path[1:], rawValue)
	}
	return apitest.Merge(object, apitest.Object{path[0]: value})
}

// listMalformedSamples returns variants of sample with a bad id, query value or body field.
func listMalformedSamples(sample operationSample, random *rand.Rand) []operationSample {
	var variants []operationSample
	fieldPaths := listFieldPaths(sample.body)
	for _, rawValue := range malformedValues {
		text := strings.ReplaceAll(strings.Trim(rawValue, `"`), `\u0000`, "\x00")
		if variant := sample; uuidPattern.MatchString(sample.path) {
			variant.path = uuidPattern.ReplaceAllLiteralString(sample.path, url.PathEscape(text))
			variants = append(variants, variant)
		}
		for _, name := range slices.Sorted(maps.Keys(sample.query)) {
			variant := sample
			variant.query = apitest.Merge(sample.query, apitest.Object{name: text})
			variants = append(variants, variant)
		}
		for _, path := range fieldPaths {
			variant := sample
			variant.body = replaceField(sample.body, path, rawValue)
			variants = append(variants, variant)
		}
	}
	for range min(len(fieldPaths), 1) * combinationsPerOperation {
		variant := sample
		for range 2 {
			variant.body = replaceField(variant.body, fieldPaths[random.IntN(len(fieldPaths))], malformedValues[random.IntN(len(malformedValues))])
		}
		variants = append(variants, variant)
	}
	return variants
}

func TestEveryEndpoint_NeverAnswers5xxToMalformedValues(t *testing.T) {
	t.Parallel()
	account := createSampleAccount(t)
	random := rand.New(rand.NewPCG(malformedInputSeed, 0))

	for _, sample := range account.listSamples(t) {
		client := account.owner
		if slices.Contains(sample.operation.Tags, "driver") || slices.Contains([]string{"advanceBooking", "abandonBooking"}, sample.operation.OperationID) {
			client = account.driver
		}
		for _, variant := range listMalformedSamples(sample, random) {
			assert.Less(t, variant.send(client).Status, http.StatusInternalServerError,
				"%s %.80s %.200s %.300s", variant.method, variant.path, variant.query, variant.body)
		}
	}

	assert.Empty(t, account.server.Log.GetErrors())
}

func TestEveryEndpoint_RefusesMalformedBodies(t *testing.T) {
	t.Parallel()
	account := createSampleAccount(t)

	for _, sample := range account.listSamples(t) {
		if sample.operation.RequestBody == nil {
			continue
		}
		for _, body := range malformedBodies {
			response := account.owner.WithNewIdempotencyKey().Send(sample.method, sample.path, []byte(body))
			assert.Contains(t, []int{http.StatusBadRequest, http.StatusUnauthorized}, response.Status, "%s with %.40q", sample.operation.OperationID, body)
		}
	}
}
