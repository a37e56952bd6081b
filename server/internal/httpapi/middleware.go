package httpapi

import (
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strings"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"dobotore/server/internal/auth"
	"dobotore/server/internal/study"
)

const (
	requestIDHeader = "X-Request-Id"
	userIDKey       = "userID"
)

// logRequest logs the route pattern, never the path, query, address, headers or body.
func (s *Server) logRequest(c *gin.Context) {
	startedAt := time.Now()
	requestID := rand.Text()
	c.Header(requestIDHeader, requestID)
	c.Next()

	route := "unmatched"
	if c.FullPath() != "" {
		route = c.Request.Method + " " + c.FullPath()
	}
	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("route", route),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("duration_us", time.Since(startedAt).Microseconds()),
		slog.String("request_id", requestID),
	}
	if err := c.Errors.Last(); err != nil {
		level = slog.LevelError
		attributes = append(attributes, slog.String("error", err.Error()))
	}
	s.Logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
}

// recoverPanic replaces gin.Recovery, which logs the request's path and headers.
func (s *Server) recoverPanic(c *gin.Context) {
	defer func() {
		if value := recover(); value != nil {
			s.Logger.Error("panic", "type", fmt.Sprintf("%T", value), "stack", string(debug.Stack()))
			abortWithError(c, errInternal)
		}
	}()
	c.Next()
}

func setDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

func newCORSMiddleware(allowedOrigins []string) (gin.HandlerFunc, error) {
	settings := cors.Config{
		AllowOrigins:  allowedOrigins,
		AllowMethods:  []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowHeaders:  []string{"Authorization", "Content-Type", "If-None-Match"},
		ExposeHeaders: []string{"ETag", "Retry-After", requestIDHeader},
		MaxAge:        time.Hour,
	}
	if err := settings.Validate(); err != nil {
		return nil, err
	}
	return cors.New(settings), nil
}

func (s *Server) requireUser(c *gin.Context) {
	identity, err := s.TokenVerifier.VerifyToken(c.Request.Context(), getBearerToken(c))
	if errors.Is(err, auth.ErrInvalidToken) {
		c.Header("WWW-Authenticate", "Bearer")
	}
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Set(userIDKey, identity.UserID)
}

func getBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// getUserID panics on a route without requireUser.
func getUserID(c *gin.Context) study.UserID {
	return c.MustGet(userIDKey).(study.UserID)
}
