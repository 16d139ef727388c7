// Package seed fills a new development database with sample prices, promo codes and test logins.
package seed

import (
	"context"
	_ "embed"

	"soako/internal/httpapi"
	"soako/internal/openapi"
)

// The test logins.
const (
	CustomerEmail = "ama@soako.example"
	DriverEmail   = "kwame@soako.example"
	Password      = "akwaaba123"
)

// PricesSQL inserts sample prices. They are estimates, not tariffs.
//
//go:embed prices.sql
var PricesSQL string

//go:embed sample_data.sql
var sampleDataSQL string

// InsertSampleData seeds the database unless it already has users.
func InsertSampleData(ctx context.Context, services *httpapi.Handlers) error {
	db := services.DB.WithContext(ctx)
	var userCount int64
	if err := db.Table("users").Count(&userCount).Error; err != nil || userCount > 0 {
		return err
	}

	osu := openapi.Position{Lat: 5.556, Lng: -0.182}
	for _, request := range []openapi.SignUpRequest{
		{Name: "Ama Boateng", Email: CustomerEmail, Phone: new("0240000001"), Password: Password, Location: osu},
		{Name: "Kwame Mensah", Email: DriverEmail, Phone: new("0550000001"), Password: Password, Location: osu},
	} {
		if _, err := services.Accounts.SignUp(ctx, request, "seed"); err != nil {
			return err
		}
	}
	return db.Exec(PricesSQL + sampleDataSQL).Error
}
