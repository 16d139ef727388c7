package bookings

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"soako/internal/database"
	"soako/internal/openapi"
)

const viewColumns = `bookings.*, viewer_id,
	customers.name AS customer_name, customers.phone AS customer_phone,
	driver_users.name AS driver_name, driver_users.phone AS driver_phone,
	drivers.vehicle AS driver_vehicle, drivers.number_plate AS driver_number_plate,
	drivers.rating_avg AS driver_rating_avg, drivers.rating_count AS driver_rating_count,
	drivers.lat AS driver_lat, drivers.lng AS driver_lng,
	payments.id AS payment_id, payments.method AS payment_method, payments.status AS payment_status,
	reviews.id AS review_id, reviews.stars AS review_stars, reviews.comment AS review_comment,
	reviews.created_at AS review_created_at,
	(SELECT count(*) FROM messages WHERE booking_id = bookings.id AND sender_id <> viewer_id AND sequence > coalesce(
		(SELECT sequence FROM read_markers WHERE booking_id = bookings.id AND user_id = viewer_id), 0)
	) AS unread_message_count`

const viewJoins = `
	CROSS JOIN (SELECT ?::uuid AS viewer_id) AS viewer
	JOIN users AS customers ON customers.id = bookings.customer_id
	LEFT JOIN users AS driver_users ON driver_users.id = bookings.driver_id
	LEFT JOIN drivers ON drivers.user_id = bookings.driver_id
	LEFT JOIN payments ON payments.booking_id = bookings.id
	LEFT JOIN reviews ON reviews.booking_id = bookings.id`

func selectViews(source *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return source.Select(viewColumns).Joins(viewJoins, viewerID)
}

// GetBooking returns a booking as its customer or current driver sees it, and not_found to anyone else.
func (s *Service) GetBooking(ctx context.Context, userID, id uuid.UUID) (openapi.Booking, error) {
	return s.findResponse(s.DB.WithContext(ctx), userID, id)
}

func (s *Service) findResponse(db *gorm.DB, userID, id uuid.UUID) (openapi.Booking, error) {
	var row view
	err := selectViews(db.Table("bookings"), userID).
		Where("bookings.id = ? AND viewer_id IN (bookings.customer_id, bookings.driver_id)", id).Take(&row).Error
	if err != nil {
		return openapi.Booking{}, database.MapNotFound(err, "booking", id)
	}
	return row.toResponse(s.Clock.Now()), nil
}

// ListBookings returns the user's bookings as customer or driver. A driver's past leaves out offers never accepted.
func (s *Service) ListBookings(
	ctx context.Context, userID uuid.UUID, params openapi.ListBookingsParams,
) (openapi.BookingPage, error) {
	pageRequest := database.PageRequest{Cursor: params.Cursor, Limit: params.Limit}
	source, err := selectNewestOfBothRoles(s.DB.WithContext(ctx), userID, params.Scope, pageRequest)
	if err != nil {
		return openapi.BookingPage{}, err
	}
	rows, nextCursor, err := database.FindPage(selectViews(source, userID), pageRequest,
		func(row view) int64 { return row.Sequence })

	page := openapi.BookingPage{Items: make([]openapi.Booking, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		page.Items[index] = row.toResponse(s.Clock.Now())
	}
	return page, err
}

// selectNewestOfBothRoles reads one page from each role's index. With an OR of the two columns, PostgreSQL would
// read and sort all of the user's bookings.
func selectNewestOfBothRoles(
	db *gorm.DB, userID uuid.UUID, scope openapi.ListBookingsParamsScope, page database.PageRequest,
) (*gorm.DB, error) {
	customerCondition, driverCondition := "customer_id = ? AND is_open", "driver_id = ? AND is_open"
	if scope == openapi.ListBookingsParamsScopePast {
		customerCondition = "customer_id = ? AND NOT is_open"
		driverCondition = "driver_id = ? AND NOT is_open AND assigned_at IS NOT NULL"
	}
	asCustomer, err := page.Restrict(db.Table("bookings").Where(customerCondition, userID))
	if err != nil {
		return nil, err
	}
	asDriver, err := page.Restrict(db.Table("bookings").Where(driverCondition, userID))
	return db.Table("((?) UNION ALL (?)) AS bookings", asCustomer, asDriver), err
}
