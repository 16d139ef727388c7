// Package accra holds the time zone in which schedules are checked and shown.
package accra

import "time"

// Location is Africa/Accra, which is UTC all year, so the binary needs no time zone database.
var Location = time.FixedZone("GMT", 0)

// StartOfDay returns the midnight that starts the Accra day of instant.
func StartOfDay(instant time.Time) time.Time {
	year, month, day := instant.In(Location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, Location)
}

// FormatDateTime returns instant as users read it, such as "Thu 14 Jan, 7:00 am".
func FormatDateTime(instant time.Time) string {
	return instant.In(Location).Format("Mon 2 Jan, 3:04 pm")
}
