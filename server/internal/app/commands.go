package app

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"dobotore/server/internal/answerrate"
	"dobotore/server/internal/config"
	"dobotore/server/internal/jobs"
	"dobotore/server/internal/mail"
	"dobotore/server/internal/objectstore"
	"dobotore/server/internal/postgres"
)

// Migrate applies the pending migrations.
func Migrate(ctx context.Context, settings config.Database, logger *slog.Logger) error {
	database, err := postgres.Open(ctx, settings)
	if err != nil {
		return err
	}
	appliedCount, err := database.Migrate(ctx)
	if err == nil {
		logger.Info("database migrated", "applied_count", appliedCount)
	}
	return errors.Join(err, database.Close())
}

// RunWorker mails contact messages and publishes rates until ctx ends.
func RunWorker(ctx context.Context, settings config.Worker, logger *slog.Logger) error {
	database, err := openMigratedDatabase(ctx, settings.Database)
	if err != nil {
		return err
	}
	dependencies := jobs.Dependencies{
		Outbox:     postgres.NewContactStore(database),
		MailSender: mail.NewSMTPSender(settings.Mail),
		RateLister: postgres.NewRateStore(database),
		Logger:     logger,
	}
	if settings.S3.Bucket != "" {
		dependencies.RatePublisher = objectstore.NewS3RatePublisher(settings.S3)
	}
	err = jobs.RunWorker(ctx, settings, dependencies)
	return errors.Join(err, database.Close())
}

// RotateEpoch invalidates every sync cursor.
func RotateEpoch(ctx context.Context, settings config.Database, logger *slog.Logger) error {
	database, err := openMigratedDatabase(ctx, settings)
	if err != nil {
		return err
	}
	if err = database.RotateEpoch(ctx); err == nil {
		logger.Info("epoch rotated")
	}
	return errors.Join(err, database.Close())
}

// ResetRate sets the counters of questionID to zero and logs their previous values.
func ResetRate(ctx context.Context, settings config.Database, logger *slog.Logger, questionID string) error {
	if err := answerrate.ValidateQuestionID(questionID, time.Now()); err != nil {
		return err
	}
	database, err := openMigratedDatabase(ctx, settings)
	if err != nil {
		return err
	}
	previous, err := postgres.NewRateStore(database).ResetRate(ctx, questionID)
	if err == nil {
		logger.Info("rate reset", "question_id", questionID,
			"previous_correct_count", previous.CorrectCount, "previous_choice_counts", previous.ChoiceCounts)
	}
	return errors.Join(err, database.Close())
}

func openMigratedDatabase(ctx context.Context, settings config.Database) (*postgres.Database, error) {
	database, err := postgres.Open(ctx, settings)
	if err != nil {
		return nil, err
	}
	if err := database.CheckSchema(ctx); err != nil {
		return nil, errors.Join(err, database.Close())
	}
	return database, nil
}
