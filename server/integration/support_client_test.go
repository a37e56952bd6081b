package integration

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"maps"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dobotore/server/api"
	"dobotore/server/dev/fixtures"
)

// rawBody is sent as it is. Any other body is encoded as JSON.
type rawBody string

// object is a JSON object that need not match the contract.
type object = map[string]any

// client checks every response of a documented route against openapi.yaml.
type client struct {
	t          *testing.T
	httpClient *http.Client
	baseURL    string
	header     http.Header
}

type response struct {
	t      *testing.T
	status int
	header http.Header
	body   string
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Specification)
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(document)
})

func (s testServer) newAnonymousClient() client {
	httpClient := &http.Client{Timeout: waitTimeout, Transport: &http.Transport{}}
	s.t.Cleanup(httpClient.CloseIdleConnections)
	return client{s.t, httpClient, s.url, http.Header{"Content-Type": {"application/json"}}}
}

func (s testServer) newUserClient(subject string) client {
	return s.newAnonymousClient().withToken(s.provider.IssueToken(subject, nil))
}

func (c client) withToken(token string) client { return c.withHeader("Authorization", "Bearer "+token) }

func (c client) withHeader(name, value string) client {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return c
}

// withTest returns a client that reports its failures to the subtest t.
func (c client) withTest(t *testing.T) client {
	c.t = t
	return c
}

func (c client) sendRequest(method, path string, body any) response {
	c.t.Helper()
	result, err := c.tryRequest(method, path, body)
	require.NoError(c.t, err)
	return result
}

// tryRequest is sendRequest for goroutines other than the test's.
func (c client) tryRequest(method, path string, body any) (response, error) {
	request, err := http.NewRequest(method, c.baseURL+path, bytes.NewReader(encodeBody(body)))
	if err != nil {
		return response{}, err
	}
	request.Header = c.header
	httpResponse, err := c.httpClient.Do(request)
	if err != nil {
		return response{}, err
	}
	data, err := io.ReadAll(httpResponse.Body)
	result := response{c.t, httpResponse.StatusCode, httpResponse.Header, string(data)}
	return result, errors.Join(err, httpResponse.Body.Close(), validateResponse(request, result))
}

func validateResponse(request *http.Request, result response) error {
	router, err := loadContractRouter()
	if err != nil {
		return err
	}
	route, _, err := router.FindRoute(request)
	if isDocumented := err == nil && request.Header.Get("Origin") == ""; !isDocumented {
		return nil
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 result.status,
		Header:                 result.header,
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   result.header.Get("Content-Encoding") != "",
		},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes([]byte(result.body)))
}

func encodeBody(body any) []byte {
	if text, isRaw := body.(rawBody); isRaw || body == nil {
		return []byte(text)
	}
	data, err := json.Marshal(body)
	if err != nil {
		panic(err)
	}
	return data
}

// overrideFields returns the JSON object of value with the fields in overrides replaced or added.
func overrideFields(value any, overrides object) object {
	var fields object
	if err := json.Unmarshal(encodeBody(value), &fields); err != nil {
		panic(err)
	}
	maps.Copy(fields, overrides)
	return fields
}

func omitField(value any, name string) object {
	fields := overrideFields(value, nil)
	delete(fields, name)
	return fields
}

func (r response) requireStatus(expected int) {
	r.t.Helper()
	require.Equal(r.t, expected, r.status, r.body)
}

// requireError returns the error's message.
func (r response) requireError(expectedStatus int, expectedCode api.ErrorCode) string {
	r.t.Helper()
	body := decodeResponse[api.ErrorResponse](r, expectedStatus)
	assert.Equal(r.t, expectedCode, body.Code)
	return body.Message
}

func decodeResponse[Body any](result response, expectedStatus int) (body Body) {
	result.t.Helper()
	result.requireStatus(expectedStatus)
	require.NoError(result.t, json.Unmarshal([]byte(result.body), &body))
	return body
}

func (c client) sendPush(body any) response {
	c.t.Helper()
	return c.sendRequest(http.MethodPut, "/v1/sync", body)
}

// pushRecords requires that the server accepts all records in generation 0.
func (c client) pushRecords(records ...any) {
	c.t.Helper()
	result := decodeResponse[api.SyncPushResponse](c.sendPush(fixtures.NewPushRequest(records...)), http.StatusOK)
	require.Empty(c.t, result.RejectedRecords)
}

func (c client) sendPull(cursor string) response {
	c.t.Helper()
	return c.sendRequest(http.MethodGet, "/v1/sync?since="+cursor, nil)
}

func (c client) pullPage(cursor string) api.SyncPullResponse {
	c.t.Helper()
	return decodeResponse[api.SyncPullResponse](c.sendPull(cursor), http.StatusOK)
}

func (c client) pullAllPages(cursor string) []api.SyncPullResponse {
	c.t.Helper()
	var pages []api.SyncPullResponse
	for hasMore := true; hasMore; {
		page := c.pullPage(cursor)
		pages, cursor, hasMore = append(pages, page), page.Cursor, page.HasMore
	}
	return pages
}

func (c client) deleteRecords() (generation int) {
	c.t.Helper()
	return decodeResponse[api.SyncDeleteResponse](c.sendRequest(http.MethodDelete, "/v1/sync", nil), http.StatusOK).Generation
}

func (c client) sendContribution(body any) response {
	c.t.Helper()
	return c.sendRequest(http.MethodPost, "/v1/answers", body)
}

func (c client) contributeAnswer(contribution api.AnswerContribution) {
	c.t.Helper()
	c.sendContribution(contribution).requireStatus(http.StatusNoContent)
}

func (c client) getRate(questionID string) api.AggregateRate {
	c.t.Helper()
	return decodeResponse[api.AggregateRate](c.sendRequest(http.MethodGet, "/v1/rates/"+questionID, nil), http.StatusOK)
}

func (c client) listRates() response {
	c.t.Helper()
	return c.sendRequest(http.MethodGet, "/v1/rates", nil)
}

func (c client) sendContactMessage(body any) response {
	c.t.Helper()
	return c.sendRequest(http.MethodPost, "/v1/contact", body)
}
