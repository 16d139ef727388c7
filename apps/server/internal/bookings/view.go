package bookings

import (
	"math"
	"time"

	"github.com/google/uuid"

	"soako/internal/geo"
	"soako/internal/openapi"
)

// view is a booking with its related rows, read for one participant.
type view struct {
	Booking
	ViewerID           uuid.UUID
	Customer           openapi.BookingCustomer `gorm:"embedded;embeddedPrefix:customer_"`
	Driver             openapi.BookingDriver   `gorm:"embedded;embeddedPrefix:driver_"`
	Payment            openapi.BookingPayment  `gorm:"embedded;embeddedPrefix:payment_"`
	Review             Review                  `gorm:"embedded;embeddedPrefix:review_"`
	DriverLat          *float64
	DriverLng          *float64
	UnreadMessageCount int
}

func (v view) toResponse(now time.Time) openapi.Booking {
	response := openapi.Booking{
		ID: v.ID, Reference: v.Reference, CustomerID: v.CustomerID, Customer: v.Customer, DriverID: v.DriverID,
		Service: v.Service, Details: v.Details, PlaceID: v.PlaceID, SubscriptionID: v.SubscriptionID,
		Location: openapi.BookingLocation{
			Lat: v.Lat, Lng: v.Lng, AddressText: v.AddressText, Label: v.PlaceLabel,
			Landmark: v.Landmark, GhanaPostGps: v.GhanaPostGps, PhotoURL: v.HousePhotoURL,
		},
		DropLat: v.DropLat, DropLng: v.DropLng, DropAddressText: v.DropAddressText, TripDistanceMeters: v.TripDistanceMeters,
		ScheduledFor: v.ScheduledFor, CreatedAt: v.CreatedAt, EtaMinutes: v.EtaMinutes,
		Status: v.Status, StatusHistory: v.getStatusHistory(), EndReason: v.EndReason, EndNote: v.EndNote,
		IsOfferMoved: v.ChosenDriverID != nil && !v.hasDriver(*v.ChosenDriverID),
		PriceGhs:     v.PriceGhs, DiscountGhs: v.DiscountGhs, TotalGhs: v.TotalGhs, PromoCode: v.PromoCode, Payment: v.Payment,
		Photos: v.Photos, ProofPhotoURL: v.ProofPhotoURL,
		UnreadMessageCount: v.UnreadMessageCount, ChatClosesAt: v.getChatClosingTime(),
	}
	if v.AssignedAt == nil {
		response.Customer.Phone, v.Driver.Phone = nil, nil
	}
	if v.DriverID != nil {
		response.Driver = &v.Driver
	}
	if v.Review.ID != uuid.Nil {
		v.Review.BookingID = v.ID
		response.Review = new(v.Review.ToResponse())
	}
	if v.Status == openapi.BookingStatusPending {
		response.AcceptanceDeadline = new(v.getAcceptanceDeadline())
		response.OfferExpiresAt = response.AcceptanceDeadline
		if v.hasUnexpiredOffer(now) {
			response.OfferExpiresAt = new(v.getOfferExpiry())
		}
	}
	if v.ViewerID != v.CustomerID {
		v.adaptForDriver(&response)
	}
	return response
}

func (v view) adaptForDriver(response *openapi.Booking) {
	response.PlaceID, response.Location.Label, response.PromoCode = nil, nil, nil
	if v.EndedAt != nil {
		response.Customer.Phone = nil
		response.Location.Landmark, response.Location.GhanaPostGps, response.Location.PhotoURL = nil, nil, nil
	} else if v.DriverLat != nil {
		distance := geo.DistanceMeters(geo.Point{Lat: *v.DriverLat, Lng: *v.DriverLng}, v.GetLocation())
		response.DriverDistanceMeters = new(int(math.Round(distance)))
	}
}
