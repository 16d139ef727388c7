package drivers

import (
	"cmp"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"soako/internal/geo"
	"soako/internal/openapi"
)

const (
	searchRadiusMeters = 15_000
	maxResultCount     = 20
	// The index orders by degrees, which in Ghana differs from the order by metres by up to 2%.
	candidateCount = maxResultCount + 5

	maxPositionAgeForScheduled = 7 * 24 * time.Hour
)

// Search describes the job that needs a driver.
type Search struct {
	Service     openapi.Service
	Location    geo.Point
	IsScheduled bool
	// ExcludedIDs must hold the customer, who may also be a driver.
	ExcludedIDs []uuid.UUID
}

// AvailableDriver is one result of a Search.
type AvailableDriver struct {
	ID             uuid.UUID
	Name           string
	Vehicle        string
	NumberPlate    *string
	RatingAvg      float64
	RatingCount    int
	DistanceMeters int
}

// ListAvailableDrivers returns at most maxResultCount drivers, nearest first.
func (s *Service) ListAvailableDrivers(db *gorm.DB, search Search) ([]AvailableDriver, error) {
	// The radius is applied afterwards: with it in the query, PostgreSQL reads and sorts every driver of the city.
	nearestFirst := gorm.Expr("search_position <-> point(?, ?)", search.Location.Lng, search.Location.Lat)
	query := s.buildSearchQuery(db, search).Order(clause.OrderBy{Expression: nearestFirst}).Limit(candidateCount)
	available, err := findWithinRadius(query, search.Location)
	return available[:min(len(available), maxResultCount)], err
}

// IsDriverAvailable reports whether one driver meets the conditions of search.
func (s *Service) IsDriverAvailable(db *gorm.DB, driverID uuid.UUID, search Search) (bool, error) {
	available, err := findWithinRadius(s.buildSearchQuery(db, search).Where("user_id = ?", driverID), search.Location)
	return len(available) > 0, err
}

func (s *Service) buildSearchQuery(db *gorm.DB, search Search) *gorm.DB {
	service := search.Service
	if service == openapi.ServiceContactless {
		service = openapi.ServiceRubbish
	}
	oldestCurrentTime := s.Clock.Now().Add(-MaxCurrentPositionAge)
	query := db.Table("drivers").
		Select("users.id, users.name, vehicle, number_plate, rating_avg, rating_count, shown[1] AS lat, shown[0] AS lng").
		// A driver who closes the app stays online, so an old position is rounded like an offline driver's.
		Joins(`CROSS JOIN LATERAL (SELECT CASE
			WHEN location_at >= ? THEN search_position ELSE round_position(drivers.lng, drivers.lat) END AS shown) AS position`,
			oldestCurrentTime).
		Joins("JOIN users ON users.id = user_id AND users.role = 'driver' AND users.erased_at IS NULL").
		// The service is a literal, so that PostgreSQL's cached plan uses the index that suits its number of drivers.
		Where("verified AND services @> " + pq.QuoteLiteral("{"+string(service)+"}"))
	if len(search.ExcludedIDs) > 0 {
		query = query.Where("user_id NOT IN ?", search.ExcludedIDs)
	}
	if search.IsScheduled {
		return query.Where("location_at >= ?", s.Clock.Now().Add(-maxPositionAgeForScheduled))
	}
	return query.Where(`online AND location_at >= ? AND NOT EXISTS (
		SELECT FROM bookings WHERE driver_id = user_id AND status IN ('en_route', 'arrived', 'in_progress'))`, oldestCurrentTime)
}

func findWithinRadius(query *gorm.DB, center geo.Point) ([]AvailableDriver, error) {
	var candidates []struct {
		AvailableDriver
		geo.Point
	}
	if err := query.Find(&candidates).Error; err != nil {
		return nil, err
	}
	available := make([]AvailableDriver, 0, len(candidates))
	for _, candidate := range candidates {
		candidate.DistanceMeters = int(math.Round(geo.DistanceMeters(center, candidate.Point)))
		if candidate.DistanceMeters <= searchRadiusMeters {
			available = append(available, candidate.AvailableDriver)
		}
	}
	slices.SortStableFunc(available, func(a, b AvailableDriver) int { return cmp.Compare(a.DistanceMeters, b.DistanceMeters) })
	return available, nil
}
