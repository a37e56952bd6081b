package integration

import (
	"context"
	"crypto/rand"
	"net/http"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"dobotore/server/api"
	"dobotore/server/internal/app"
	"dobotore/server/internal/config"
)

const developerAddress = "developer@example.test"

// workerSetup is an API instance and the services that a worker needs.
type workerSetup struct {
	testServer
	smtp  *smtpServer
	queue testQueue
}

// testQueue is a queue with a random name in the Redis at REDIS_URL, or else in miniredis.
type testQueue struct {
	name     string
	client   *redis.Client
	proxy    *outageProxy
	proxyURL string
}

func newWorkerSetup(t *testing.T) workerSetup {
	t.Helper()
	return workerSetup{startServer(t), startSMTPServer(t, config.SMTPNoTLS), createQueue(t)}
}

func createQueue(t *testing.T) testQueue {
	t.Helper()
	redisURL := os.Getenv("REDIS_URL")
	if redisURL == "" {
		redisURL = "redis://" + miniredis.RunT(t).Addr()
	}
	options, err := redis.ParseURL(redisURL)
	require.NoError(t, err)
	queue := testQueue{name: "test-" + rand.Text(), client: redis.NewClient(options), proxy: startOutageProxy(t, options.Addr)}
	require.NoError(t, queue.client.Ping(t.Context()).Err(), "Redis is unreachable at REDIS_URL; start it or unset the variable")
	t.Cleanup(func() {
		queue.deleteKeys(t)
		assert.NoError(t, queue.client.Close())
	})
	proxyURL, err := url.Parse(redisURL)
	require.NoError(t, err)
	proxyURL.Host = queue.proxy.address.String()
	queue.proxyURL = proxyURL.String()
	return queue
}

// deleteKeys has the effect on this queue of restarting a Redis without persistence.
func (q testQueue) deleteKeys(t *testing.T) {
	t.Helper()
	ctx := context.Background()
	keys, err := q.client.Keys(ctx, "*"+q.name+"*").Result()
	require.NoError(t, err)
	if len(keys) > 0 {
		require.NoError(t, q.client.Del(ctx, keys...).Err())
	}
	require.NoError(t, q.client.SRem(ctx, "asynq:queues", q.name).Err())
}

func (q testQueue) findTask(taskID string) (*asynq.TaskInfo, error) {
	return asynq.NewInspectorFromRedisClient(q.client).GetTaskInfo(q.name, taskID)
}

// startWorker runs a worker until stopWorker is called or the test ends.
func (w workerSetup) startWorker(overrides ...string) (stopWorker func()) {
	w.t.Helper()
	settings, err := config.Load[config.Worker](append([]string{
		"DATABASE_URL=" + w.database.settings.URL,
		"REDIS_URL=" + w.queue.proxyURL,
		"REDIS_QUEUE=" + w.queue.name,
		"OUTBOX_POLL_INTERVAL=50ms",
		"SMTP_HOST=" + w.smtp.proxy.address.IP.String(),
		"SMTP_PORT=" + strconv.Itoa(w.smtp.proxy.address.Port),
		"SMTP_TLS=" + config.SMTPNoTLS,
		"SMTP_FROM=app@example.test",
		"CONTACT_RECIPIENT=" + developerAddress,
	}, overrides...))
	require.NoError(w.t, err)
	ctx, cancel := context.WithCancel(w.t.Context())
	var command errgroup.Group
	command.Go(func() error { return app.RunWorker(ctx, settings, w.logs.newLogger()) })
	stopWorker = func() {
		cancel()
		assert.NoError(w.t, command.Wait())
	}
	w.t.Cleanup(stopWorker)
	return stopWorker
}

func (w workerSetup) submitMessage(message api.ContactMessage) {
	w.t.Helper()
	w.newAnonymousClient().sendContactMessage(message).requireStatus(http.StatusAccepted)
}

func (w workerSetup) waitForUnsentCount(expectedCount int) {
	w.t.Helper()
	waitUntil(w.t, "the outbox has "+strconv.Itoa(expectedCount)+" messages", func() bool {
		return len(w.database.queryStrings("SELECT id::text FROM contact.messages WHERE mailed_at IS NULL")) == expectedCount
	})
}

// waitForOnlyMail waits until the outbox is empty, and requires that one mail was sent.
func (w workerSetup) waitForOnlyMail() receivedMail {
	w.t.Helper()
	w.waitForUnsentCount(0)
	mails := w.smtp.listMails()
	require.Len(w.t, mails, 1)
	return mails[0]
}
