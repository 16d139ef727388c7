package mapdata

import (
	"database/sql/driver"
	"fmt"

	"github.com/twpayne/go-polyline"

	"soako/internal/geo"
	"soako/internal/spatial"
)

// storageCodec keeps the 7 decimals of OpenStreetMap coordinates.
var storageCodec = polyline.Codec{Dim: 2, Scale: 1e7}

// Geometry is a sequence of points, stored as an encoded polyline.
type Geometry []geo.Point

// Value implements driver.Valuer.
func (geometry Geometry) Value() (driver.Value, error) {
	return spatial.EncodePolyline(geometry, storageCodec), nil
}

// Scan implements sql.Scanner.
func (geometry *Geometry) Scan(source any) error {
	text, isText := source.(string)
	if !isText {
		return fmt.Errorf("geometry has type %T, expected string", source)
	}
	coordinates, _, err := storageCodec.DecodeCoords([]byte(text))
	if err != nil {
		return fmt.Errorf("decode geometry: %w", err)
	}
	*geometry = make(Geometry, len(coordinates))
	for index, coordinate := range coordinates {
		(*geometry)[index] = geo.Point{Lat: coordinate[0], Lng: coordinate[1]}
	}
	return nil
}
