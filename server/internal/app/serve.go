// Package app connects the adapters for each command.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"

	"dobotore/server/internal/auth"
	"dobotore/server/internal/config"
	"dobotore/server/internal/httpapi"
	"dobotore/server/internal/postgres"
	"dobotore/server/internal/syncevents"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 60 * time.Second
	writeTimeout      = 90 * time.Second
	idleTimeout       = 120 * time.Second
	shutdownTimeout   = 20 * time.Second
	maxHeaderBytes    = 32 << 10
)

// API is one server instance without its network listener.
type API struct {
	*httpapi.Server
	database           *postgres.Database
	changeListener     sync.WaitGroup
	stopChangeListener context.CancelFunc
}

// StartAPI needs a migrated database and no other service.
func StartAPI(ctx context.Context, settings config.Serve, logger *slog.Logger) (*API, error) {
	database, err := openMigratedDatabase(ctx, settings.Database)
	if err != nil {
		return nil, err
	}
	hub := syncevents.NewHub()
	server, err := httpapi.NewServer(settings, httpapi.Dependencies{
		StudyStore:    postgres.NewStudyStore(database, settings.UserRecordLimit),
		RateStore:     postgres.NewRateStore(database),
		ContactStore:  postgres.NewContactStore(database),
		SchemaChecker: database,
		TokenVerifier: auth.NewVerifier(settings.OIDCIssuerURL, settings.OIDCAudience),
		ChangeSource:  hub,
		Logger:        logger,
		Now:           time.Now,
	})
	if err != nil {
		return nil, errors.Join(err, database.Close())
	}
	listener, err := postgres.NewChangeListener(ctx, database, hub, logger)
	if err != nil {
		return nil, errors.Join(err, database.Close())
	}
	listenerContext, stopListener := context.WithCancel(context.WithoutCancel(ctx))
	instance := &API{Server: server, database: database, stopChangeListener: stopListener}
	instance.changeListener.Go(func() { listener.Run(listenerContext) })
	return instance, nil
}

// Close closes the WebSockets and the database connections.
func (a *API) Close() error {
	a.CloseEventStreams()
	a.stopChangeListener()
	a.changeListener.Wait()
	return a.database.Close()
}

// Serve answers requests until ctx ends, and then finishes those in progress.
func Serve(ctx context.Context, settings config.Serve, logger *slog.Logger) (err error) {
	instance, err := StartAPI(ctx, settings, logger)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, instance.Close()) }()

	listener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("HTTP_ADDRESS: %w", err)
	}
	server := newHTTPServer(instance, logger)
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	logger.Info("listening", "listen_address", listener.Addr().String())

	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
	}
	logger.Info("shutting down")
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	return errors.Join(server.Shutdown(shutdownContext), server.Close())
}

func newHTTPServer(handler http.Handler, logger *slog.Logger) *http.Server {
	return &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelError),
	}
}
