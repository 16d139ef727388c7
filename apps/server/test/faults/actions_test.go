//go:build faults

package faults

import (
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"soako/internal/openapi"
	"soako/test/apitest"
)

var payByWallet = object{"payment": object{"method": "wallet"}}

// payByMobileMoney uses a number of the client's own, because unpaid charges are limited per number.
func (c *client) payByMobileMoney(suffix string) object {
	phone := fmt.Sprintf("024%03d%s", c.user.ID.ID()%1000, suffix)
	return object{"payment": object{"method": "momo", "phone": phone, "network": "mtn"}}
}

func (c *client) buildBookingRequest() object {
	return apitest.BuildBookingRequest(object{"location": object{"lat": c.location.Lat, "lng": c.location.Lng}})
}

func (c *client) checkOut(driverID uuid.UUID, payment object, allowedCodes ...openapi.ErrorCode) openapi.Payment {
	request := apitest.Merge(c.buildBookingRequest(), payment, object{"driverId": driverID, "expectedTotalGhs": "20.00"})
	return c.startPayment("/checkouts", request, allowedCodes...)
}

func (c *client) topUp(amount, suffix string, allowedCodes ...openapi.ErrorCode) openapi.Payment {
	return c.startPayment("/wallet/top-ups", apitest.Merge(c.payByMobileMoney(suffix), object{"amountGhs": amount}), allowedCodes...)
}

func (c *client) startPayment(path string, request object, allowedCodes ...openapi.ErrorCode) openapi.Payment {
	result, ok := callAPI[openapi.CheckoutResult](c, http.MethodPost, path, request, allowedCodes...)
	if !ok {
		return openapi.Payment{}
	}
	payment := result.Payment
	c.d.acknowledged.add(fmt.Sprintf("payment %s exists", payment.ID))
	if payment.BookingID != nil {
		c.d.acknowledged.add(describeStatus(*payment.BookingID, openapi.BookingStatusPending))
	}
	if payment.Method == openapi.PaymentMethodMomo {
		c.paymentIDs.add(payment.ID.String())
		c.recordPaymentStatus(payment.ID, payment.Status)
	}
	return payment
}

// changeBooking posts an action, such as "/cancel", that answers with the booking.
func (c *client) changeBooking(id uuid.UUID, action string, body object, allowedCodes ...openapi.ErrorCode) {
	if booking, ok := callAPI[openapi.Booking](c, http.MethodPost, apitest.BuildBookingPath(id, action), body, allowedCodes...); ok {
		c.d.acknowledged.add(describeStatus(id, booking.Status))
	}
}

func (c *client) listCurrentBookings() []openapi.Booking {
	return listItems[openapi.Booking](c, "/bookings?limit=100&scope=current", "cursor")
}
