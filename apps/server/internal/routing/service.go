// Package routing finds the shortest drivable route in the imported road graph.
package routing

import (
	"context"
	"runtime"

	"gorm.io/gorm"

	"soako/internal/geo"
	"soako/internal/mapdata"
)

// Service answers route queries from memory. It is safe for concurrent use.
type Service struct {
	graphs *mapdata.Cache[mapdata.RoadSegment, graph]
	// semaphore bounds the searches in progress. Each holds memory for every junction, and more of
	// them than there are cores finish no sooner.
	semaphore chan struct{}
}

// NewService returns a service that gives estimates until Refresh finds an imported map.
func NewService(db *gorm.DB) *Service {
	return &Service{graphs: mapdata.NewCache(db, buildGraph), semaphore: make(chan struct{}, runtime.GOMAXPROCS(0))}
}

// Refresh loads the road graph if a map was imported since the last call.
func (service *Service) Refresh(ctx context.Context) error {
	return service.graphs.Refresh(ctx)
}

// FindRoute returns the shortest drivable route, or an estimate if either point is more than
// 500 m from the road graph.
func (service *Service) FindRoute(from, to geo.Point) Route {
	service.semaphore <- struct{}{}
	defer func() { <-service.semaphore }()
	return service.graphs.Get().findRoute(from, to)
}
