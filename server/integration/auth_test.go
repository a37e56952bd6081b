package integration

import (
	"encoding/base64"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dobotore/server/api"
	"dobotore/server/dev/fixtures"
	"dobotore/server/dev/oidcprovider"
)

var syncMethods = []string{http.MethodGet, http.MethodPut, http.MethodDelete}

func TestInvalidTokenGets401(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	issueToken := func(overrides oidcprovider.Claims) string { return server.provider.IssueToken("user", overrides) }
	encodeHeader := func(header string) string { return base64.RawURLEncoding.EncodeToString([]byte(header)) }
	segments := strings.Split(issueToken(nil), ".")
	otherPayload := strings.Split(server.provider.IssueToken("other", nil), ".")[1]
	otherProvider := startProvider(t)
	otherProvider.RotateKey()
	tokens := map[string]string{
		"empty":               "",
		"opaque":              "opaque-access-token",
		"expired":             issueToken(oidcprovider.Claims{"exp": time.Now().Add(-time.Minute).Unix()}),
		"without expiry":      issueToken(oidcprovider.Claims{"exp": nil}),
		"not yet valid":       issueToken(oidcprovider.Claims{"nbf": time.Now().Add(time.Hour).Unix()}),
		"wrong issuer":        issueToken(oidcprovider.Claims{"iss": otherProvider.URL}),
		"ID token of the app": issueToken(oidcprovider.Claims{"aud": "dobotore-app"}),
		"empty subject":       issueToken(oidcprovider.Claims{"sub": ""}),
		"unsigned":            encodeHeader(`{"alg":"none"}`) + "." + segments[1] + ".",
		"symmetric algorithm": encodeHeader(`{"alg":"HS256"}`) + "." + segments[1] + "." + segments[2],
		"modified payload":    segments[0] + "." + otherPayload + "." + segments[2],
		"unknown key":         otherProvider.IssueToken("user", oidcprovider.Claims{"iss": server.provider.URL}),
	}
	for name, token := range tokens {
		t.Run(name, func(t *testing.T) {
			for _, method := range syncMethods {
				result := server.newAnonymousClient().withTest(t).withToken(token).sendRequest(method, "/v1/sync", nil)

				result.requireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
				assert.Equal(t, "Bearer", result.header.Get("WWW-Authenticate"))
			}
		})
	}
}

func TestTokenIsAcceptedOnlyAsABearerHeader(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	anonymous, token := server.newAnonymousClient(), server.provider.IssueToken("user", nil)

	anonymous.sendRequest(http.MethodGet, "/v1/sync?access_token="+token, nil).requireStatus(http.StatusUnauthorized)
	anonymous.withHeader("Authorization", "Basic "+token).sendPull("").requireStatus(http.StatusUnauthorized)
	anonymous.withHeader("Authorization", "bearer "+token).sendPull("").requireStatus(http.StatusOK)
}

func TestTokenMayHaveSeveralAudiences(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	token := server.provider.IssueToken("user", oidcprovider.Claims{"aud": []string{"account", oidcprovider.Audience}})

	server.newAnonymousClient().withToken(token).sendPull("").requireStatus(http.StatusOK)
}

func TestRotatedSigningKeyIsAcceptedWithoutARestart(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.newUserClient("user").pushRecords(fixtures.NewAnswerRecord(0))

	server.provider.RotateKey()

	assert.Equal(t, 1, countRecords(server.newUserClient("user").pullPage("")))
}

func TestAnonymousRoutesWorkWhenStartedDuringAProviderOutage(t *testing.T) {
	t.Parallel()
	anonymous := startServerWithProviderDown(t).newAnonymousClient()

	anonymous.sendRequest(http.MethodGet, "/readyz", nil).requireStatus(http.StatusOK)
	anonymous.sendContribution(fixtures.NewContribution("R5-2-014")).requireStatus(http.StatusNoContent)
	anonymous.sendContactMessage(fixtures.NewContactMessage("本文")).requireStatus(http.StatusAccepted)
	anonymous.listRates().requireStatus(http.StatusOK)
}

func TestSyncGets503UntilTheProviderReturns(t *testing.T) {
	t.Parallel()
	server := startServerWithProviderDown(t)
	user := server.newUserClient("user")

	result := user.sendPull("")
	result.requireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	assert.NotEmpty(t, result.header.Get("Retry-After"))
	assert.Empty(t, result.header.Get("WWW-Authenticate"))

	server.provider.IsDown.Store(false)
	user.sendPull("").requireStatus(http.StatusOK)
}

func TestCachedKeyVerifiesTokensDuringAProviderOutage(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.newUserClient("user").pullPage("")

	server.provider.IsDown.Store(true)

	server.newUserClient("other").sendPull("").requireStatus(http.StatusOK)
}

func TestFailedKeyFetchGets503AndNot401(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.newUserClient("user").pullPage("")

	server.provider.RotateKey()
	server.provider.IsDown.Store(true)

	server.newUserClient("user").sendPull("").requireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
}

func startServerWithProviderDown(t *testing.T) testServer {
	t.Helper()
	server := newTestServer(t)
	server.provider.IsDown.Store(true)
	return server.startInstance()
}
