// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"strings"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"
)

const minimumSecretLength = 32

// Database holds the settings that every command needs.
type Database struct {
	URL      string `env:"DATABASE_URL,notEmpty"`
	PoolSize int    `env:"DATABASE_POOL_SIZE" envDefault:"20"`
}

// Media says where photos are stored. BucketURL takes precedence.
type Media struct {
	Directory string `env:"MEDIA_DIRECTORY" envDefault:"data/media"`
	BucketURL string `env:"MEDIA_BUCKET_URL"`
}

// SMTP describes the mail server. Without Host, password reset is unavailable.
type SMTP struct {
	Host       string `env:"SMTP_HOST"`
	Port       int    `env:"SMTP_PORT" envDefault:"587"`
	Username   string `env:"SMTP_USERNAME"`
	Password   string `env:"SMTP_PASSWORD"`
	From       string `env:"SMTP_FROM"`
	RequireTLS bool   `env:"SMTP_REQUIRE_TLS" envDefault:"true"`
}

// PushRelay describes the gorush server. Without URL, alerts reach only the inbox and open sockets.
type PushRelay struct {
	URL      string `env:"PUSH_RELAY_URL"`
	IOSTopic string `env:"PUSH_IOS_TOPIC" envDefault:"com.soako.app"`
}

// PaymentGateway describes the gateway. Without URL, mobile money and cards are unavailable.
// Without WebhookSecret, every webhook is refused and payments settle by polling.
type PaymentGateway struct {
	URL           string `env:"PAYMENT_GATEWAY_URL"`
	APIKey        string `env:"PAYMENT_GATEWAY_KEY"`
	WebhookSecret string `env:"PAYMENT_WEBHOOK_SECRET"`
}

// Config holds the settings of `soako serve`. docs/deployment.md describes each.
type Config struct {
	Database          Database
	Media             Media
	SMTP              SMTP
	PushRelay         PushRelay
	PaymentGateway    PaymentGateway
	Host              string     `env:"HOST"`
	Port              int        `env:"PORT" envDefault:"8080"`
	MetricsAddress    string     `env:"METRICS_ADDRESS"`
	SessionSecret     string     `env:"SESSION_SECRET,notEmpty"`
	PasswordHashCost  int        `env:"PASSWORD_HASH_COST" envDefault:"11"`
	TrustedProxies    []string   `env:"TRUSTED_PROXIES"`
	CORSOrigins       []string   `env:"CORS_ORIGINS"`
	RequestsPerSecond int        `env:"REQUESTS_PER_SECOND" envDefault:"20"`
	LogLevel          slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	SupportPhone      string     `env:"SUPPORT_PHONE"`
	SupportEmail      string     `env:"SUPPORT_EMAIL"`
}

// Parse reads Config from variables, which maps setting names to values.
func Parse(variables map[string]string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: variables})
	if err != nil {
		return Config{}, err
	}
	return settings, settings.validate()
}

// ParseDatabase reads only the database settings from variables.
func ParseDatabase(variables map[string]string) (Database, error) {
	return env.ParseAsWithOptions[Database](env.Options{Environment: variables})
}

// validate refuses the values that would otherwise fail only once requests arrive.
func (c Config) validate() error {
	relayURL := c.PushRelay.URL
	switch {
	case len(c.SessionSecret) < minimumSecretLength:
		return fmt.Errorf("SESSION_SECRET has %d bytes; the minimum is %d", len(c.SessionSecret), minimumSecretLength)
	case c.PasswordHashCost < bcrypt.MinCost || c.PasswordHashCost > bcrypt.MaxCost:
		return fmt.Errorf("PASSWORD_HASH_COST %d is outside %d to %d", c.PasswordHashCost, bcrypt.MinCost, bcrypt.MaxCost)
	case c.RequestsPerSecond < 1:
		return fmt.Errorf("REQUESTS_PER_SECOND %d is below 1", c.RequestsPerSecond)
	case c.Database.PoolSize < 1:
		return fmt.Errorf("DATABASE_POOL_SIZE %d is below 1", c.Database.PoolSize)
	case relayURL != "" && !strings.HasPrefix(relayURL, "http://") && !strings.HasPrefix(relayURL, "https://"):
		return errors.New("PUSH_RELAY_URL is not an http or https address")
	}
	return nil
}
