// Package seed fills a new development database with sample prices, promo codes and test logins.
package seed

import (
	"context"
	_ "embed"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"soako/internal/database"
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

// InsertSampleData seeds the database in one transaction, unless it already has users.
func InsertSampleData(ctx context.Context, db *gorm.DB) error {
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)
	if err != nil {
		return err
	}
	return database.RunInTransaction(ctx, db, func(tx *database.Tx) error {
		var userCount int64
		if err := tx.Table("users").Count(&userCount).Error; err != nil || userCount > 0 {
			return err
		}
		err := tx.Exec(`
			INSERT INTO users (name, email, phone, role, password_hash, lat, lng) VALUES
				('Ama Boateng', @customerEmail, '+233240000001', 'customer', @passwordHash, 5.556, -0.182),
				('Kwame Mensah', @driverEmail, '+233550000001', 'driver', @passwordHash, 5.556, -0.182)`,
			map[string]any{"customerEmail": CustomerEmail, "driverEmail": DriverEmail, "passwordHash": string(passwordHash)}).Error
		if err != nil {
			return err
		}
		return tx.Exec(PricesSQL + sampleDataSQL).Error
	})
}
