package apitest

import (
	"github.com/lib/pq"
	"github.com/stretchr/testify/require"

	"soako/internal/geo"
)

// NearOsu is the position of the builders' drivers, about 1.1 km north of Osu.
var NearOsu = geo.Point{Lat: Osu.Lat + 0.01, Lng: Osu.Lng}

// CreateDriver returns a verified, online driver at NearOsu who offers every service.
// overrides hold columns of drivers, such as "lat", "online" or "services" (a pq.StringArray), and the user's "name".
func (s *Server) CreateDriver(overrides ...Object) *Client {
	s.t.Helper()
	columns := Merge(Object{
		"name": "Kofi Mensah", "verified": true, "online": true, "vehicle": "Tricycle", "number_plate": "GR 4821-24",
		"services": pq.StringArray{"rubbish", "supply", "sewage", "towing", "debris", "cargo"},
		"lat":      NearOsu.Lat, "lng": NearOsu.Lng, "location_at": s.Clock.Now(),
	}, overrides...)
	driver := s.SignUpCustomer(Object{"name": columns["name"], "phone": "0209876543"})
	s.ExecuteSQL("UPDATE users SET role = 'driver' WHERE id = ?", driver.User.ID)
	require.NoError(s.t, s.DB.Table("drivers").Create(Merge(columns, Object{"name": nil, "user_id": driver.User.ID})).Error)
	return driver
}
