package config_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dobotore/server/internal/config"
)

var (
	requiredServeVariables = []string{
		"DATABASE_URL=postgres://database.example.test/dobotore",
		"OIDC_ISSUER_URL=https://id.example.test/realms/dobotore",
		"OIDC_AUDIENCE=dobotore-api",
		"INSTALL_HASH_SECRET=" + strings.Repeat("s", 32),
	}
	requiredWorkerVariables = []string{
		"DATABASE_URL=postgres://database.example.test/dobotore",
		"REDIS_URL=redis://redis.example.test",
		"SMTP_HOST=smtp.example.test",
		"SMTP_FROM=app@example.test",
		"CONTACT_RECIPIENT=developer@example.test",
	}
)

func TestServeDefaults(t *testing.T) {
	settings, err := config.Load[config.Serve](requiredServeVariables)

	require.NoError(t, err)
	assert.Equal(t, ":8080", settings.HTTPAddress)
	assert.Equal(t, 200_000, settings.UserRecordLimit)
	assert.Empty(t, settings.TrustedProxies)
	assert.Empty(t, settings.AllowedOrigins)
}

func TestDefaultAnswerLimitAdmitsTheFullQueuesOfSixPhones(t *testing.T) {
	settings, err := config.Load[config.Serve](requiredServeVariables)

	require.NoError(t, err)
	assert.GreaterOrEqual(t, settings.RateLimits.AnswersPerMinute, 6*500)
}

func TestWorkerDefaultsToStartTLSAndNoPublishing(t *testing.T) {
	settings, err := config.Load[config.Worker](requiredWorkerVariables)

	require.NoError(t, err)
	assert.Equal(t, config.SMTPStartTLS, settings.Mail.TLSMode)
	assert.Empty(t, settings.S3.Bucket)
}

func TestOneErrorNamesEveryMissingVariable(t *testing.T) {
	_, serveErr := config.Load[config.Serve](nil)
	_, workerErr := config.Load[config.Worker](nil)

	for _, variable := range requiredServeVariables {
		require.ErrorContains(t, serveErr, getName(variable))
	}
	for _, variable := range requiredWorkerVariables {
		require.ErrorContains(t, workerErr, getName(variable))
	}
}

func TestInvalidServeValueIsReportedByVariableName(t *testing.T) {
	for _, variable := range []string{
		"DATABASE_MAX_CONNECTIONS=0",
		"OIDC_ISSUER_URL=id.example.test",
		"OIDC_AUDIENCE=",
		"USER_RECORD_LIMIT=200,000",
		"USER_RECORD_LIMIT=-1",
		"RATE_LIMIT_ADDRESS_PER_MINUTE=0",
		"RATE_LIMIT_USER_PER_MINUTE=0",
		"RATE_LIMIT_ANSWERS_PER_MINUTE=0",
		"RATE_LIMIT_CONTACT_PER_HOUR=off",
	} {
		_, err := config.Load[config.Serve](slices.Concat(requiredServeVariables, []string{variable}))

		assert.ErrorContains(t, err, getName(variable))
	}
}

func TestInvalidWorkerValueIsReportedByVariableName(t *testing.T) {
	s3Variables := []string{"S3_BUCKET=rates", "S3_ACCESS_KEY_ID=key-id", "S3_SECRET_ACCESS_KEY=secret"}
	for _, variable := range []string{
		"OUTBOX_POLL_INTERVAL=5",
		"OUTBOX_POLL_INTERVAL=0s",
		"SMTP_PORT=submission",
		"SMTP_PORT=65536",
		"SMTP_TLS=true",
		"SMTP_FROM=app",
		"CONTACT_RECIPIENT=a@example.test,b@example.test",
		"S3_ENDPOINT=s3.example.test",
		"S3_SECRET_ACCESS_KEY=",
		"S3_PUBLISH_INTERVAL=1ms",
	} {
		_, err := config.Load[config.Worker](slices.Concat(requiredWorkerVariables, s3Variables, []string{variable}))

		assert.ErrorContains(t, err, getName(variable))
	}
}

func TestShortSecretIsRefusedWithoutQuotingIt(t *testing.T) {
	_, err := config.Load[config.Serve](slices.Concat(requiredServeVariables, []string{"INSTALL_HASH_SECRET=" + strings.Repeat("s", 31)}))

	assert.EqualError(t, err, "INSTALL_HASH_SECRET must have at least 32 characters")
}

func getName(variable string) string {
	name, _, _ := strings.Cut(variable, "=")
	return name
}
