// Package jobs runs the background tasks on asynq. Redis holds only task ids: PostgreSQL is the
// source of all work, so nothing is lost when Redis is down or emptied.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"math"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"dobotore/server/internal/config"
)

const (
	taskConcurrency = 4
	taskTimeout     = time.Minute
	shutdownTimeout = 20 * time.Second
	// maxBackoffExponent caps the retry delay at 64 poll intervals.
	maxBackoffExponent = 6
)

// Dependencies are the services that the tasks use.
type Dependencies struct {
	Outbox        Outbox
	MailSender    MailSender
	RateLister    RateLister
	RatePublisher RatePublisher // nil turns publishing off
	Logger        *slog.Logger
}

type worker struct {
	Dependencies
	settings config.Worker
	client   *asynq.Client
}

// RunWorker enqueues and processes tasks until ctx ends, then waits for the running ones.
func RunWorker(ctx context.Context, settings config.Worker, dependencies Dependencies) (err error) {
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return errors.New("REDIS_URL must be a redis://, rediss:// or unix:// URL") // err can quote the password
	}
	redisClient := redis.NewClient(redisOptions)
	defer func() { err = errors.Join(err, redisClient.Close()) }()

	w := &worker{Dependencies: dependencies, settings: settings, client: asynq.NewClientFromRedisClient(redisClient)}
	handlers := asynq.NewServeMux()
	handlers.HandleFunc(mailContactTaskType, w.mailContactMessage)
	handlers.HandleFunc(publishRatesTaskType, w.publishRates)
	server := asynq.NewServerFromRedisClient(redisClient, w.buildServerConfig())
	if err := server.Start(handlers); err != nil {
		return fmt.Errorf("start task server: %w", err)
	}
	defer server.Shutdown()
	w.Logger.Info("worker started", "publishes_rates", w.RatePublisher != nil)

	var schedules sync.WaitGroup
	schedules.Go(func() { w.runPeriodically(ctx, settings.OutboxPollInterval, w.enqueueUnsentMessages) })
	if w.RatePublisher != nil {
		schedules.Go(func() { w.runPeriodically(ctx, settings.S3.PublishInterval, w.enqueueRatePublication) })
	}
	schedules.Wait()
	return nil
}

func (w *worker) buildServerConfig() asynq.Config {
	pollInterval := w.settings.OutboxPollInterval
	return asynq.Config{
		Concurrency:              taskConcurrency,
		Queues:                   map[string]int{w.settings.QueueName: 1},
		TaskCheckInterval:        min(pollInterval, time.Second),
		DelayedTaskCheckInterval: pollInterval,
		ShutdownTimeout:          shutdownTimeout,
		Logger:                   asynqLogger{w.Logger},
		LogLevel:                 asynq.WarnLevel,
		RetryDelayFunc: func(retryCount int, _ error, _ *asynq.Task) time.Duration {
			return pollInterval << min(retryCount, maxBackoffExponent)
		},
		ErrorHandler: asynq.ErrorHandlerFunc(func(_ context.Context, task *asynq.Task, err error) {
			w.Logger.Error("task failed", "type", task.Type(), "error", err)
		}),
	}
}

// runPeriodically calls enqueue now and after every interval until ctx ends.
func (w *worker) runPeriodically(ctx context.Context, interval time.Duration, enqueue func(context.Context) error) {
	for {
		if err := enqueue(ctx); err != nil && ctx.Err() == nil {
			w.Logger.Error("enqueue failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(interval):
		}
	}
}

// enqueueTask does nothing while a task with taskID is waiting, running or due for a retry. Retries
// are unlimited, because an archived task would keep its id and block every later attempt.
func (w *worker) enqueueTask(ctx context.Context, taskID string, task *asynq.Task) error {
	_, err := w.client.EnqueueContext(ctx, task,
		asynq.Queue(w.settings.QueueName), asynq.TaskID(taskID), asynq.MaxRetry(math.MaxInt32), asynq.Timeout(taskTimeout))
	if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
		return fmt.Errorf("enqueue %s: %w", task.Type(), err)
	}
	return nil
}
