// Package httpapi serves the routes of api/openapi.yaml.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"

	"dobotore/server/api"
	"dobotore/server/internal/answerrate"
	"dobotore/server/internal/auth"
	"dobotore/server/internal/config"
	"dobotore/server/internal/contact"
	"dobotore/server/internal/study"
)

// StudyStore holds private study records.
type StudyStore interface {
	PullRecords(ctx context.Context, userID study.UserID, since study.Cursor) (study.Page, error)
	PushRecords(ctx context.Context, userID study.UserID, generation int, records study.Records) error
	DeleteRecords(ctx context.Context, userID study.UserID, deletedAt time.Time) (generation int, err error)
}

// RateStore holds anonymous answer counters.
type RateStore interface {
	CountAnswer(ctx context.Context, answer answerrate.Contribution) error
	GetRate(ctx context.Context, questionID string) (answerrate.Rate, error)
	ListRates(ctx context.Context) ([]answerrate.Rate, error)
}

// ContactStore holds contact messages.
type ContactStore interface {
	SaveMessage(ctx context.Context, message contact.Message) error
}

// SchemaChecker reports whether the database is reachable and migrated.
type SchemaChecker interface {
	CheckSchema(ctx context.Context) error
}

// TokenVerifier resolves an access token to a user.
type TokenVerifier interface {
	VerifyToken(ctx context.Context, rawToken string) (auth.Identity, error)
}

// ChangeSource signals changes to a user's study records.
type ChangeSource interface {
	Subscribe(userID study.UserID) (changes <-chan struct{}, unsubscribe func(), err error)
}

// Dependencies are the services that the handlers use.
type Dependencies struct {
	StudyStore    StudyStore
	RateStore     RateStore
	ContactStore  ContactStore
	SchemaChecker SchemaChecker
	TokenVerifier TokenVerifier
	ChangeSource  ChangeSource
	Logger        *slog.Logger
	Now           func() time.Time
}

// Server implements api.ServerInterface and http.Handler.
type Server struct {
	Dependencies
	settings     config.Serve
	schemas      requestSchemas
	router       *gin.Engine
	handler      http.Handler
	shutdown     chan struct{}
	eventStreams sync.WaitGroup
}

func init() { gin.SetMode(gin.ReleaseMode) }

// NewServer returns a server with all routes registered.
func NewServer(settings config.Serve, dependencies Dependencies) (*Server, error) {
	schemas, err := loadRequestSchemas()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	server := &Server{
		Dependencies: dependencies,
		settings:     settings,
		schemas:      schemas,
		router:       gin.New(),
		shutdown:     make(chan struct{}),
	}
	if err := server.configureRouter(); err != nil {
		return nil, err
	}
	server.registerRoutes()
	compressResponses, err := gzhttp.NewWrapper(gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, err
	}
	server.handler = compressResponses(server.router)
	return server, nil
}

func (s *Server) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	s.handler.ServeHTTP(writer, request)
}

// CloseEventStreams closes the WebSockets, which http.Server.Shutdown does not track.
// Call it once, after the HTTP server has stopped.
func (s *Server) CloseEventStreams() {
	close(s.shutdown)
	s.eventStreams.Wait()
}

func (s *Server) configureRouter() error {
	s.router.RedirectTrailingSlash = false
	s.router.HandleMethodNotAllowed = true
	s.router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := s.router.SetTrustedProxies(s.settings.TrustedProxies); err != nil {
		return fmt.Errorf("TRUSTED_PROXIES: %w", err)
	}
	s.router.Use(s.logRequest, s.recoverPanic, setDefaultHeaders)
	if len(s.settings.AllowedOrigins) > 0 {
		allowOrigins, err := newCORSMiddleware(s.settings.AllowedOrigins)
		if err != nil {
			return fmt.Errorf("ALLOWED_ORIGINS: %w", err)
		}
		s.router.Use(allowOrigins)
	}
	s.router.NoRoute(func(c *gin.Context) { abortWithError(c, errNotFound) })
	s.router.NoMethod(func(c *gin.Context) { abortWithError(c, errMethodNotAllowed) })
	return nil
}

func (s *Server) registerRoutes() {
	handlers := api.ServerInterfaceWrapper{
		Handler:      s,
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortWithError(c, newInvalidRequestError(err)) },
	}
	limits := s.settings.RateLimits
	limitAddress := limitRequests(limits.AddressPerMinute, time.Minute, getAddressKey, errRateLimited)
	limitUser := limitRequests(limits.UserPerMinute, time.Minute, getUserID, errRateLimited)
	limitContact := limitRequests(limits.ContactPerHour, time.Hour, getAddressKey, errRateLimited)
	// The app drops a contribution on any 4xx, so this route must never answer 429.
	limitAnswers := limitRequests(limits.AnswersPerMinute, time.Minute, getAddressKey, errContributionThrottled)

	s.router.GET("/healthz", handlers.GetLiveness)
	s.router.GET("/readyz", handlers.GetReadiness)
	s.router.POST("/v1/answers", limitAnswers, handlers.ContributeAnswer)

	public := s.router.Group("/v1", limitAddress)
	public.GET("/rates", handlers.ListRates)
	public.GET("/rates/:questionId", handlers.GetRate)
	public.POST("/contact", limitContact, handlers.SendContactMessage)
	public.GET("/sync/events", handlers.StreamSyncEvents) // authenticates by its first message

	authenticated := public.Group("", s.requireUser, limitUser)
	authenticated.GET("/sync", handlers.PullRecords)
	authenticated.PUT("/sync", handlers.PushRecords)
	authenticated.DELETE("/sync", handlers.DeleteRecords)
}
