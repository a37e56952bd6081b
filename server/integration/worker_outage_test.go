package integration

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dobotore/server/dev/fixtures"
)

const outageMessageBody = "障害中の送信"

func TestMessageIsMailedWhenSMTPReturns(t *testing.T) {
	t.Parallel()
	setup := newWorkerSetup(t)
	setup.startWorker()
	setup.smtp.proxy.setAvailability(false)
	setup.submitMessage(fixtures.NewContactMessage(outageMessageBody))
	setup.logs.waitForText(t, "task failed")

	setup.smtp.proxy.setAvailability(true)

	assert.Contains(t, setup.waitForOnlyMail().body, outageMessageBody)
}

func TestMessageIsMailedWhenRedisReturns(t *testing.T) {
	t.Parallel()
	setup := newWorkerSetup(t)
	setup.startWorker()
	setup.logs.waitForText(t, "worker started")
	setup.queue.proxy.setAvailability(false)
	setup.submitMessage(fixtures.NewContactMessage(outageMessageBody))
	setup.logs.waitForText(t, "enqueue failed")

	setup.queue.proxy.setAvailability(true)

	assert.Contains(t, setup.waitForOnlyMail().body, outageMessageBody)
}

func TestWorkerStartsWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	setup := newWorkerSetup(t)
	setup.queue.proxy.setAvailability(false)
	setup.submitMessage(fixtures.NewContactMessage(outageMessageBody))
	setup.startWorker()
	setup.logs.waitForText(t, "enqueue failed")

	setup.queue.proxy.setAvailability(true)

	assert.Contains(t, setup.waitForOnlyMail().body, outageMessageBody)
}

func TestMessageIsMailedAfterRedisLosesItsTask(t *testing.T) {
	t.Parallel()
	setup := newWorkerSetup(t)
	stopWorker := setup.startWorker()
	setup.smtp.proxy.setAvailability(false)
	setup.submitMessage(fixtures.NewContactMessage(outageMessageBody))
	setup.logs.waitForText(t, "task failed")
	stopWorker()

	setup.queue.deleteKeys(t)
	setup.smtp.proxy.setAvailability(true)
	setup.startWorker()

	assert.Contains(t, setup.waitForOnlyMail().body, outageMessageBody)
}

func TestWorkerResumesAfterADatabaseOutage(t *testing.T) {
	t.Parallel()
	setup := newWorkerSetup(t)
	setup.startWorker()
	setup.logs.waitForText(t, "worker started")
	setup.database.setAvailability(false)
	setup.logs.waitForText(t, "enqueue failed")

	setup.database.setAvailability(true)
	setup.testServer = setup.startInstance() // the first one may answer 503 once
	setup.submitMessage(fixtures.NewContactMessage("本文"))

	assert.Contains(t, setup.waitForOnlyMail().body, "本文")
}

func TestRejectedMessageDoesNotBlockLaterOnes(t *testing.T) {
	t.Parallel()
	setup := newWorkerSetup(t)
	setup.smtp.rejectedText.Store(new("拒否される本文"))
	setup.submitMessage(fixtures.NewContactMessage("拒否される本文"))
	setup.submitMessage(fixtures.NewContactMessage("届く本文"))

	setup.startWorker()

	setup.waitForUnsentCount(1)
	assert.Contains(t, setup.smtp.listMails()[0].body, "届く本文")
}

func TestFailedTaskExposesOnlyTheMessageID(t *testing.T) {
	t.Parallel()
	setup, message := newWorkerSetup(t), fixtures.NewContactMessage(outageMessageBody)
	message.ReplyAddress = new("candidate@example.test")
	setup.smtp.rejectedText.Store(&message.Body)
	setup.startWorker()

	setup.submitMessage(message)

	setup.logs.waitForText(t, "task failed")
	task, err := setup.queue.findTask(message.ID)
	require.NoError(t, err)
	assert.Equal(t, message.ID, string(task.Payload))
	assert.NotContains(t, setup.logs.String(), message.Body)
	assert.NotContains(t, setup.logs.String(), *message.ReplyAddress)
}
