// Package routing finds the shortest drivable route in the imported road graph.
package routing

import (
	"context"

	"gorm.io/gorm"

	"soako/internal/geo"
	"soako/internal/mapdata"
)

// Service answers route queries from memory. It is safe for concurrent use.
type Service struct {
	graphs *mapdata.Cache[mapdata.RoadSegment, graph]
}

// NewService returns a service that gives estimates until Refresh finds an imported map.
func NewService(db *gorm.DB) *Service {
	return &Service{graphs: mapdata.NewCache(db, buildGraph)}
}

// Refresh loads the road graph if a map was imported since the last call.
func (service *Service) Refresh(ctx context.Context) error {
	return service.graphs.Refresh(ctx)
}

// FindRoute returns the shortest drivable route, or an estimate if either point is more than
// 500 m from the road graph.
func (service *Service) FindRoute(from, to geo.Point) Route {
	return service.graphs.Get().findRoute(from, to)
}
