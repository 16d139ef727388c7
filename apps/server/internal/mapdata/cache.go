package mapdata

import (
	"context"
	"fmt"
	"sync"
	"sync/atomic"

	"gorm.io/gorm"
)

// Cache holds an in-memory structure built from all rows of one map table. It is safe for
// concurrent use, and readers keep the previous structure while a new one is built.
type Cache[Row RoadSegment | MapFeature, Value any] struct {
	db    *gorm.DB
	build func(rows []Row) *Value
	value atomic.Pointer[Value]

	refreshMutex sync.Mutex
	importID     int64
}

// NewCache returns a cache that holds build(nil) until Refresh finds an import.
func NewCache[Row RoadSegment | MapFeature, Value any](db *gorm.DB, build func(rows []Row) *Value) *Cache[Row, Value] {
	cache := &Cache[Row, Value]{db: db, build: build}
	cache.value.Store(build(nil))
	return cache
}

// Get returns the current structure, which callers must not modify.
func (cache *Cache[Row, Value]) Get() *Value {
	return cache.value.Load()
}

// Refresh rebuilds the structure if a map was imported since the last call. Otherwise it costs
// one index lookup.
func (cache *Cache[Row, Value]) Refresh(ctx context.Context) error {
	cache.refreshMutex.Lock()
	defer cache.refreshMutex.Unlock()

	// The id is read before the rows, so an import that commits in between causes one more
	// rebuild instead of being missed.
	db := cache.db.WithContext(ctx)
	var importID int64
	if err := db.Raw("SELECT coalesce(max(id), 0) FROM map_imports").Scan(&importID).Error; err != nil {
		return fmt.Errorf("read the map import id: %w", err)
	}
	if importID == cache.importID {
		return nil
	}
	var rows []Row
	if err := db.Order("id").Find(&rows).Error; err != nil {
		return fmt.Errorf("read the rows of map import %d: %w", importID, err)
	}
	cache.value.Store(cache.build(rows))
	cache.importID = importID
	return nil
}
