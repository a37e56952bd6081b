package jobs

import (
	"context"

	"github.com/hibiken/asynq"

	"dobotore/server/internal/answerrate"
)

const publishRatesTaskType = "rates:publish"

// RateLister reads the rates of all answered questions.
type RateLister interface {
	ListRates(ctx context.Context) ([]answerrate.Rate, error)
}

// RatePublisher stores the all-rates document where a CDN can serve it.
type RatePublisher interface {
	PublishRates(ctx context.Context, rates []answerrate.Rate) error
}

func (w *worker) enqueueRatePublication(ctx context.Context) error {
	return w.enqueueTask(ctx, publishRatesTaskType, asynq.NewTask(publishRatesTaskType, nil))
}

func (w *worker) publishRates(ctx context.Context, _ *asynq.Task) error {
	if w.RatePublisher == nil {
		return nil // the task is from before S3_BUCKET was unset, and would be retried forever
	}
	rates, err := w.RateLister.ListRates(ctx)
	if err != nil {
		return err
	}
	return w.RatePublisher.PublishRates(ctx, rates)
}
