package maproads

import (
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"soako/internal/database/databasetest"
	"soako/internal/mapdata"
	"soako/internal/mapimport"
)

const viewQuery = "south=5.55&west=-0.184&north=5.57&east=0"

func getRoads(t *testing.T, db *gorm.DB, query string) *httptest.ResponseRecorder {
	t.Helper()
	recorder := httptest.NewRecorder()
	c, _ := gin.CreateTestContext(recorder)
	c.Request = httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/?"+query, nil)
	NewHandler(db)(c)
	return recorder
}

func TestHandler_ListsNoRoadsWithoutImport(t *testing.T) {
	assert.JSONEq(t, `{"roads": []}`, getRoads(t, databasetest.Open(t), viewQuery).Body.String())
}

func TestHandler_ListsImportedRoadsInView(t *testing.T) {
	db := databasetest.Open(t)
	require.NoError(t, mapimport.ImportFile(t.Context(), db, "../../internal/mapimport/testdata/small.osm.pbf", io.Discard))

	assert.JSONEq(t, `{"roads": [
		{"class": "major", "points": [[5.56, -0.185], [5.56, -0.175]]},
		{"class": "minor", "points": [[5.56, -0.175], [5.564, -0.175], [5.564, -0.185], [5.56, -0.185]]}
	]}`, getRoads(t, db, viewQuery).Body.String())
}

func TestHandler_RefusesIncompleteView(t *testing.T) {
	assert.Equal(t, http.StatusBadRequest, getRoads(t, databasetest.Open(t), "south=5.55").Code)
}

func TestListRoadsInView_KeepsMajorRoadsWithinLimit(t *testing.T) {
	minor := mapdata.RoadSegment{ToNode: 1, Class: mapdata.RoadService, Geometry: mapdata.Geometry{{Lat: 5}, {Lat: 6}}}
	major := mapdata.RoadSegment{ToNode: 1, Class: mapdata.RoadTrunk, Geometry: mapdata.Geometry{{Lat: 5}, {Lat: 5.1}}}
	roads := joinSegments(append(slices.Repeat([]mapdata.RoadSegment{minor}, roadLimit), major))

	responses := listRoadsInView(*roads, orb.Bound{Min: orb.Point{-1, 4}, Max: orb.Point{1, 7}})

	assert.Len(t, responses, roadLimit)
	assert.Equal(t, "major", responses[0].Class)
}
