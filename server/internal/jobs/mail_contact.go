package jobs

import (
	"context"

	"github.com/hibiken/asynq"

	"dobotore/server/internal/contact"
)

const (
	mailContactTaskType = "contact:mail"
	outboxBatchSize     = 1000
)

// Outbox holds the contact messages that are not mailed yet.
type Outbox interface {
	ListUnsentIDs(ctx context.Context, limit int) ([]string, error)
	FindUnsentMessage(ctx context.Context, id string) (message contact.Message, isFound bool, err error)
	MarkMailed(ctx context.Context, id string) error
}

// MailSender delivers a contact message to the developer.
type MailSender interface {
	SendMessage(ctx context.Context, message contact.Message) error
}

func (w *worker) enqueueUnsentMessages(ctx context.Context) error {
	ids, err := w.Outbox.ListUnsentIDs(ctx, outboxBatchSize)
	if err != nil {
		return err
	}
	for _, id := range ids {
		if err := w.enqueueTask(ctx, id, asynq.NewTask(mailContactTaskType, []byte(id))); err != nil {
			return err
		}
	}
	return nil
}

func (w *worker) mailContactMessage(ctx context.Context, task *asynq.Task) error {
	message, isFound, err := w.Outbox.FindUnsentMessage(ctx, string(task.Payload()))
	if err != nil || !isFound {
		return err
	}
	if err := w.MailSender.SendMessage(ctx, message); err != nil {
		return err
	}
	return w.Outbox.MarkMailed(context.WithoutCancel(ctx), message.ID)
}
