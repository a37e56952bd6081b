package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"dobotore/server/api"
	"dobotore/server/dev/fixtures"
)

func TestThrottledContributionGets503WithRetryAfter(t *testing.T) {
	t.Parallel()
	anonymous := startServer(t, "RATE_LIMIT_ANSWERS_PER_MINUTE=1").newAnonymousClient()
	anonymous.contributeAnswer(fixtures.NewContribution(questionID))

	result := anonymous.sendContribution(fixtures.NewContribution(questionID))

	result.requireError(http.StatusServiceUnavailable, api.ErrorCodeRateLimited)
	assert.Equal(t, "60", result.header.Get("Retry-After"))
	assert.EqualValues(t, 1, anonymous.getRate(questionID).Total)
}

func TestAddressLimitExemptsContributionsAndHealthChecks(t *testing.T) {
	t.Parallel()
	anonymous := startServer(t, "RATE_LIMIT_ADDRESS_PER_MINUTE=1").newAnonymousClient()
	anonymous.listRates().requireStatus(http.StatusOK)

	for _, path := range []string{"/v1/rates", "/v1/rates/" + questionID, "/v1/sync", "/v1/sync/events"} {
		anonymous.sendRequest(http.MethodGet, path, nil).requireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	}
	anonymous.sendContribution(fixtures.NewContribution(questionID)).requireStatus(http.StatusNoContent)
	anonymous.sendRequest(http.MethodGet, "/readyz", nil).requireStatus(http.StatusOK)
}

func TestUserLimitDoesNotAffectOtherUsers(t *testing.T) {
	t.Parallel()
	server := startServer(t, "RATE_LIMIT_USER_PER_MINUTE=1")
	server.newUserClient("user").pullPage("")

	server.newUserClient("user").sendPull("").requireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	server.newUserClient("other").sendPull("").requireStatus(http.StatusOK)
}

func TestThrottledContactMessageGets429WithRetryAfter(t *testing.T) {
	t.Parallel()
	anonymous := startServer(t, "RATE_LIMIT_CONTACT_PER_HOUR=1").newAnonymousClient()
	anonymous.sendContactMessage(fixtures.NewContactMessage("1通目")).requireStatus(http.StatusAccepted)

	result := anonymous.sendContactMessage(fixtures.NewContactMessage("2通目"))

	result.requireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, "3600", result.header.Get("Retry-After"))
}

func TestForwardedAddressIsIgnoredByDefault(t *testing.T) {
	t.Parallel()
	anonymous := startServer(t, "RATE_LIMIT_ADDRESS_PER_MINUTE=1").newAnonymousClient()

	anonymous.withHeader("X-Forwarded-For", "203.0.113.1").listRates().requireStatus(http.StatusOK)
	anonymous.withHeader("X-Forwarded-For", "203.0.113.2").listRates().requireStatus(http.StatusTooManyRequests)
}

func TestClientsBehindATrustedProxyAreLimitedByAddress(t *testing.T) {
	t.Parallel()
	proxy := startServer(t, "RATE_LIMIT_ADDRESS_PER_MINUTE=1", trustLoopback).newAnonymousClient()
	cases := map[string]struct {
		firstAddress, secondAddress string
		expectedStatus              int
	}{
		"two IPv4 addresses":          {"203.0.113.1", "203.0.113.2", http.StatusOK},
		"entry that a client added":   {"203.0.113.3", "203.0.113.4, 203.0.113.3", http.StatusTooManyRequests},
		"two IPv6 prefixes":           {"2001:db8:0:1::1", "2001:db8:0:2::1", http.StatusOK},
		"two addresses of one prefix": {"2001:db8:0:3::1", "2001:db8:0:3::2", http.StatusTooManyRequests},
	}
	for name, testCase := range cases {
		proxy.withHeader("X-Forwarded-For", testCase.firstAddress).listRates().requireStatus(http.StatusOK)

		assert.Equal(t, testCase.expectedStatus, proxy.withHeader("X-Forwarded-For", testCase.secondAddress).listRates().status, name)
	}
}
