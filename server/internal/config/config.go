// Package config reads each command's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"math"
	"net/mail"
	"net/url"
	"reflect"
	"slices"
	"time"

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

// Database is the configuration that every command needs.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16"`
}

// Serve is the configuration of the serve command.
type Serve struct {
	Database          Database
	HTTPAddress       string   `env:"HTTP_ADDRESS" envDefault:":8080"`
	OIDCIssuerURL     string   `env:"OIDC_ISSUER_URL,notEmpty"`
	OIDCAudience      string   `env:"OIDC_AUDIENCE,notEmpty"`
	InstallHashSecret string   `env:"INSTALL_HASH_SECRET,notEmpty"`
	UserRecordLimit   int      `env:"USER_RECORD_LIMIT" envDefault:"200000"`
	TrustedProxies    []string `env:"TRUSTED_PROXIES"`
	AllowedOrigins    []string `env:"ALLOWED_ORIGINS"`
	RateLimits        RateLimits
}

// RateLimits are per instance. A client may use a whole period's allowance in one burst.
type RateLimits struct {
	AddressPerMinute int `env:"RATE_LIMIT_ADDRESS_PER_MINUTE" envDefault:"30000"`
	UserPerMinute    int `env:"RATE_LIMIT_USER_PER_MINUTE" envDefault:"1200"`
	AnswersPerMinute int `env:"RATE_LIMIT_ANSWERS_PER_MINUTE" envDefault:"3000"`
	ContactPerHour   int `env:"RATE_LIMIT_CONTACT_PER_HOUR" envDefault:"30"`
}

// Worker is the configuration of the worker command.
type Worker struct {
	Database           Database
	RedisURL           string        `env:"REDIS_URL,notEmpty"`
	QueueName          string        `env:"REDIS_QUEUE" envDefault:"dobotore"`
	OutboxPollInterval time.Duration `env:"OUTBOX_POLL_INTERVAL" envDefault:"5s"`
	Mail               Mail
	S3                 S3
}

// The values of SMTP_TLS.
const (
	SMTPStartTLS    = "starttls"
	SMTPImplicitTLS = "implicit"
	SMTPNoTLS       = "none"
)

// Mail says how and where contact messages are sent.
type Mail struct {
	Host      string `env:"SMTP_HOST,notEmpty"`
	Port      int    `env:"SMTP_PORT" envDefault:"587"`
	TLSMode   string `env:"SMTP_TLS" envDefault:"starttls"`
	Username  string `env:"SMTP_USERNAME"`
	Password  string `env:"SMTP_PASSWORD"`
	From      string `env:"SMTP_FROM,notEmpty"`
	Recipient string `env:"CONTACT_RECIPIENT,notEmpty"`
}

// S3 says where the all-rates document is published. An empty Bucket turns publishing off.
type S3 struct {
	Bucket          string        `env:"S3_BUCKET"`
	Endpoint        string        `env:"S3_ENDPOINT"`
	Region          string        `env:"S3_REGION" envDefault:"ap-northeast-1"`
	AccessKeyID     string        `env:"S3_ACCESS_KEY_ID"`
	SecretAccessKey string        `env:"S3_SECRET_ACCESS_KEY"`
	RatesKey        string        `env:"S3_RATES_KEY" envDefault:"v1/rates"`
	PublishInterval time.Duration `env:"S3_PUBLISH_INTERVAL" envDefault:"15m"`
}

// Settings is Database, Serve or Worker.
type Settings interface{ validate() error }

// Load reads and validates settings from environment, which has the form of os.Environ.
func Load[Config Settings](environment []string) (Config, error) {
	loaded, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return loaded, describeLoadError(err, reflect.TypeFor[Config]())
	}
	return loaded, loaded.validate()
}

func (d Database) validate() error {
	return checkPositive("DATABASE_MAX_CONNECTIONS", d.MaxConnections)
}

func (s Serve) validate() error {
	return errors.Join(
		s.Database.validate(),
		checkHTTPURL("OIDC_ISSUER_URL", s.OIDCIssuerURL),
		checkCondition(len(s.InstallHashSecret) >= minSecretLength,
			"INSTALL_HASH_SECRET must have at least %d characters", minSecretLength),
		checkPositive("USER_RECORD_LIMIT", s.UserRecordLimit),
		checkPositive("RATE_LIMIT_ADDRESS_PER_MINUTE", s.RateLimits.AddressPerMinute),
		checkPositive("RATE_LIMIT_USER_PER_MINUTE", s.RateLimits.UserPerMinute),
		checkPositive("RATE_LIMIT_ANSWERS_PER_MINUTE", s.RateLimits.AnswersPerMinute),
		checkPositive("RATE_LIMIT_CONTACT_PER_HOUR", s.RateLimits.ContactPerHour),
	)
}

func (w Worker) validate() error {
	tlsModes := []string{SMTPStartTLS, SMTPImplicitTLS, SMTPNoTLS}
	return errors.Join(
		w.Database.validate(),
		checkCondition(w.OutboxPollInterval > 0, "OUTBOX_POLL_INTERVAL must be positive"),
		checkCondition(w.Mail.Port > 0 && w.Mail.Port <= math.MaxUint16, "SMTP_PORT must be a TCP port, got %d", w.Mail.Port),
		checkCondition(slices.Contains(tlsModes, w.Mail.TLSMode), "SMTP_TLS must be one of %v", tlsModes),
		checkMailAddress("SMTP_FROM", w.Mail.From),
		checkMailAddress("CONTACT_RECIPIENT", w.Mail.Recipient),
		w.S3.validate(),
	)
}

func (s S3) validate() error {
	if s.Bucket == "" {
		return nil
	}
	var endpointErr error
	if s.Endpoint != "" {
		endpointErr = checkHTTPURL("S3_ENDPOINT", s.Endpoint)
	}
	return errors.Join(
		endpointErr,
		checkCondition(s.AccessKeyID != "" && s.SecretAccessKey != "",
			"S3_BUCKET needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY"),
		checkCondition(s.PublishInterval >= time.Second, "S3_PUBLISH_INTERVAL must be at least 1s"),
	)
}

func checkCondition(isValid bool, format string, arguments ...any) error {
	if isValid {
		return nil
	}
	return fmt.Errorf(format, arguments...)
}

func checkPositive(name string, value int) error {
	return checkCondition(value > 0, "%s must be positive, got %d", name, value)
}

func checkHTTPURL(name, value string) error {
	parsed, err := url.Parse(value)
	isValid := err == nil && parsed.Host != "" && (parsed.Scheme == "https" || parsed.Scheme == "http")
	return checkCondition(isValid, "%s must be an http or https URL, got %q", name, value)
}

func checkMailAddress(name, value string) error {
	_, err := mail.ParseAddress(value)
	return checkCondition(err == nil, "%s must be a mail address, got %q", name, value)
}
