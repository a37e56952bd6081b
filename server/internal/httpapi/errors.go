package httpapi

import (
	"errors"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"dobotore/server/api"
	"dobotore/server/internal/auth"
	"dobotore/server/internal/study"
)

const (
	outageRetryAfterSeconds = "5"
	// statusClientClosedRequest keeps a phone that lost its signal out of the 5xx count in the logs.
	statusClientClosedRequest = 499
)

var (
	errInvalidRequest        = errors.New("invalid request")
	errNotFound              = errors.New("no route has this path")
	errMethodNotAllowed      = errors.New("the route does not support this method")
	errPayloadTooLarge       = errors.New("payload too large")
	errUnsupportedMediaType  = errors.New("the Content-Type must be application/json")
	errRateLimited           = errors.New("too many requests")
	errContributionThrottled = errors.New("too many contributions from this address")
	errInternal              = errors.New("internal server error")
)

var errorMappings = []struct {
	target error
	status int
	code   api.ErrorCode
}{
	{errInvalidRequest, http.StatusBadRequest, api.ErrorCodeInvalidRequest},
	{study.ErrMalformedCursor, http.StatusBadRequest, api.ErrorCodeInvalidRequest},
	{auth.ErrInvalidToken, http.StatusUnauthorized, api.ErrorCodeUnauthorized},
	{errNotFound, http.StatusNotFound, api.ErrorCodeNotFound},
	{errMethodNotAllowed, http.StatusMethodNotAllowed, api.ErrorCodeMethodNotAllowed},
	{study.ErrGenerationMismatch, http.StatusConflict, api.ErrorCodeGenerationMismatch},
	{study.ErrCursorExpired, http.StatusGone, api.ErrorCodeCursorExpired},
	{errPayloadTooLarge, http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge},
	{errUnsupportedMediaType, http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMediaType},
	{errRateLimited, http.StatusTooManyRequests, api.ErrorCodeRateLimited},
	{errInternal, http.StatusInternalServerError, api.ErrorCodeInternalError},
	{errContributionThrottled, http.StatusServiceUnavailable, api.ErrorCodeRateLimited},
	{study.ErrRecordLimitExceeded, http.StatusInsufficientStorage, api.ErrorCodeRecordLimitExceeded},
}

// abortWithError responds with the status of err. An unmapped error is a failure of PostgreSQL or
// the identity provider: it is logged, and the client gets a 503 without its text.
func abortWithError(c *gin.Context, err error) {
	for _, mapping := range errorMappings {
		if errors.Is(err, mapping.target) {
			c.AbortWithStatusJSON(mapping.status, api.ErrorResponse{Code: mapping.code, Message: err.Error()})
			return
		}
	}
	if c.Request.Context().Err() != nil {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	_ = c.Error(err) // returns its argument
	c.Header("Retry-After", outageRetryAfterSeconds)
	c.AbortWithStatusJSON(http.StatusServiceUnavailable,
		api.ErrorResponse{Code: api.ErrorCodeUnavailable, Message: "the service is temporarily unavailable"})
}

func newInvalidRequestError(cause error) error {
	return fmt.Errorf("%w: %w", errInvalidRequest, cause)
}
