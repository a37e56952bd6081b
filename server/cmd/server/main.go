// Command server runs the Dobotore API, its background worker and its maintenance tasks.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"dobotore/server/internal/app"
	"dobotore/server/internal/config"
)

const usage = `Usage: server <command>

  migrate                  apply the pending database migrations
  serve                    serve the HTTP API
  worker                   mail contact messages and publish rates
  rotate-epoch             invalidate every sync cursor, after restoring a backup
  reset-rate <questionId>  set one question's answer counters to zero

Settings come from environment variables; see docs/server.md.
`

var errUsage = errors.New("invalid command line")

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	context.AfterFunc(ctx, stop) // a second signal ends the process at once
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))

	err := runCommand(ctx, os.Args[1:], os.Environ(), logger)
	if errors.Is(err, errUsage) {
		fmt.Fprint(os.Stderr, usage)
		os.Exit(2)
	}
	if err != nil {
		fmt.Fprintln(os.Stderr, "server:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments, environment []string, logger *slog.Logger) error {
	if len(arguments) == 2 && arguments[0] == "reset-rate" {
		settings, err := config.Load[config.Database](environment)
		if err != nil {
			return err
		}
		return app.ResetRate(ctx, settings, logger, arguments[1])
	}
	if len(arguments) != 1 {
		return errUsage
	}
	switch arguments[0] {
	case "migrate":
		return runWithSettings(ctx, environment, logger, app.Migrate)
	case "serve":
		return runWithSettings(ctx, environment, logger, app.Serve)
	case "worker":
		return runWithSettings(ctx, environment, logger, app.RunWorker)
	case "rotate-epoch":
		return runWithSettings(ctx, environment, logger, app.RotateEpoch)
	case "help", "-h", "--help":
		fmt.Print(usage)
		return nil
	default:
		return errUsage
	}
}

func runWithSettings[Settings config.Settings](
	ctx context.Context, environment []string, logger *slog.Logger,
	command func(context.Context, Settings, *slog.Logger) error,
) error {
	settings, err := config.Load[Settings](environment)
	if err != nil {
		return err
	}
	return command(ctx, settings, logger)
}
