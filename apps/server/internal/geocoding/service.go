// Package geocoding searches addresses by name and names points, from the bundled towns and
// neighbourhoods and from the imported map.
package geocoding

import (
	"context"

	"gorm.io/gorm"

	"soako/internal/geo"
	"soako/internal/mapdata"
)

// Address is a named location.
type Address struct {
	Name string
	// Area tells namesakes apart, for example "Osu, Accra" or "Ashanti Region".
	Area  string
	Kind  mapdata.FeatureKind
	Point geo.Point
}

// FormatText returns the name and the area as one line.
func (address Address) FormatText() string {
	if address.Name == address.Area {
		return address.Name
	}
	return address.Name + ", " + address.Area
}

// Service answers geocoding queries from memory. It is safe for concurrent use.
type Service struct {
	gazetteers *mapdata.Cache[mapdata.MapFeature, gazetteer]
}

// NewService returns a service that uses the bundled data alone until Refresh finds an imported map.
func NewService(db *gorm.DB) *Service {
	return &Service{gazetteers: mapdata.NewCache(db, buildGazetteer)}
}

// Refresh loads the imported names if a map was imported since the last call.
func (service *Service) Refresh(ctx context.Context) error {
	return service.gazetteers.Refresh(ctx)
}

// SearchAddresses returns the best matches for query, nearest to origin first among namesakes.
// A nil origin means the centre of Accra.
func (service *Service) SearchAddresses(query string, origin *geo.Point) []Address {
	if origin == nil {
		origin = &accraCentre
	}
	return service.gazetteers.Get().searchAddresses(query, *origin)
}

// ReverseGeocode names point by its street and neighbourhood. Away from a named street it gives
// the neighbourhood or town, and far from those "Near" and the nearest town.
func (service *Service) ReverseGeocode(point geo.Point) Address {
	return service.gazetteers.Get().reverseGeocode(point)
}
