// Package maproads serves the imported roads to the browser preview, which draws its own map.
package maproads

import (
	"cmp"
	"math"
	"net/http"
	"slices"

	"github.com/gin-gonic/gin"
	"github.com/paulmach/orb"
	"gorm.io/gorm"

	"soako/internal/geo"
	"soako/internal/mapdata"
	"soako/internal/spatial"
)

const (
	roadLimit = 2500
	// viewResolution is the assumed size of the view in pixels. Detail below one pixel is dropped.
	viewResolution = 800
)

var minorClasses = []mapdata.RoadClass{mapdata.RoadUnclassified, mapdata.RoadResidential, mapdata.RoadService}

// road is a run of consecutive segments of one class.
type road struct {
	class        string
	points       []geo.Point
	bound        orb.Bound
	lengthMeters float64
}

type roadResponse struct {
	Class  string       `json:"class"`
	Points [][2]float64 `json:"points"`
}

// NewHandler returns the handler of GET /dev/map/roads?south=&west=&north=&east=. If the view
// holds more than roadLimit roads, it keeps the major ones and then the longest.
func NewHandler(db *gorm.DB) gin.HandlerFunc {
	cache := mapdata.NewCache(db, joinSegments)
	return func(c *gin.Context) {
		var query struct {
			South *float64 `form:"south" binding:"required,min=-90,max=90"`
			West  *float64 `form:"west" binding:"required,min=-180,max=180"`
			North *float64 `form:"north" binding:"required,min=-90,max=90"`
			East  *float64 `form:"east" binding:"required,min=-180,max=180"`
		}
		if err := c.ShouldBindQuery(&query); err != nil {
			c.String(http.StatusBadRequest, "south, west, north and east must be degrees: %v", err)
			return
		}
		if err := cache.Refresh(c.Request.Context()); err != nil {
			_ = c.AbortWithError(http.StatusInternalServerError, err)
			return
		}
		view := orb.Bound{Min: orb.Point{*query.West, *query.South}, Max: orb.Point{*query.East, *query.North}}
		c.JSON(http.StatusOK, gin.H{"roads": listRoadsInView(*cache.Get(), view)})
	}
}

// joinSegments returns roads in the order of their importance.
func joinSegments(segments []mapdata.RoadSegment) *[]road {
	var roads []road
	for index, segment := range segments {
		if index == 0 || segments[index-1].ToNode != segment.FromNode || segments[index-1].Class != segment.Class {
			start := orb.Point{segment.Geometry[0].Lng, segment.Geometry[0].Lat}
			roads = append(roads, road{class: getDisplayClass(segment.Class), points: []geo.Point{segment.Geometry[0]}, bound: start.Bound()})
		}
		current := &roads[len(roads)-1]
		current.points = append(current.points, segment.Geometry[1:]...)
		current.lengthMeters += spatial.MeasureLine(segment.Geometry)
		for _, point := range segment.Geometry {
			current.bound = current.bound.Extend(orb.Point{point.Lng, point.Lat})
		}
	}
	slices.SortFunc(roads, func(a, b road) int {
		return cmp.Or(cmp.Compare(a.class, b.class), cmp.Compare(b.lengthMeters, a.lengthMeters))
	})
	return &roads
}

func getDisplayClass(class mapdata.RoadClass) string {
	if slices.Contains(minorClasses, class) {
		return "minor"
	}
	return "major"
}

func listRoadsInView(roads []road, view orb.Bound) []roadResponse {
	pixelMeters := max(view.Top()-view.Bottom(), view.Right()-view.Left(), 0) * spatial.MetersPerDegree / viewResolution
	responses := []roadResponse{}
	for _, road := range roads {
		if len(responses) == roadLimit {
			break
		}
		if !road.bound.Intersects(view) {
			continue
		}
		response := roadResponse{Class: road.class}
		for _, point := range spatial.SimplifyLine(road.points, pixelMeters) {
			response.Points = append(response.Points, [2]float64{math.Round(point.Lat*1e5) / 1e5, math.Round(point.Lng*1e5) / 1e5})
		}
		responses = append(responses, response)
	}
	return responses
}
