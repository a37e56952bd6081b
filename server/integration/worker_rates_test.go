package integration

import (
	"errors"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/hibiken/asynq"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dobotore/server/dev/fixtures"
)

// testBucket is a bucket on a loopback S3-compatible server.
type testBucket struct {
	proxy        *outageProxy
	reader       client
	uploadHeader *atomic.Pointer[http.Header]
	settings     []string
}

func createBucket(t *testing.T) testBucket {
	t.Helper()
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("rates"))
	handler, uploadHeader := gofakes3.New(backend).Server(), &atomic.Pointer[http.Header]{}
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if request.Method == http.MethodPut {
			uploadHeader.Store(new(request.Header.Clone()))
		}
		handler.ServeHTTP(writer, request)
	}))
	t.Cleanup(server.Close)
	proxy := startOutageProxy(t, server.Listener.Addr().String())
	return testBucket{proxy, client{t, server.Client(), server.URL, http.Header{}}, uploadHeader, []string{
		"S3_BUCKET=rates",
		"S3_ENDPOINT=http://" + proxy.address.String(),
		"S3_ACCESS_KEY_ID=key-id",
		"S3_SECRET_ACCESS_KEY=secret",
		"S3_PUBLISH_INTERVAL=1s",
	}}
}

func (b testBucket) waitForDocument(expected string) {
	b.reader.t.Helper()
	waitUntil(b.reader.t, "the bucket holds "+expected, func() bool {
		return b.reader.sendRequest(http.MethodGet, "/rates/v1/rates", nil).body == expected
	})
}

func TestWorkerPeriodicallyPublishesTheBodyOfTheRateList(t *testing.T) {
	t.Parallel()
	setup, bucket := newWorkerSetup(t), createBucket(t)
	anonymous := setup.newAnonymousClient()
	setup.startWorker(bucket.settings...)
	bucket.waitForDocument(`{"rates":[]}`)

	anonymous.contributeAnswer(fixtures.NewContribution(questionID))

	bucket.waitForDocument(anonymous.listRates().body)
}

func TestRatesAreUploadedAsCacheableJSONWithoutAChecksumHeader(t *testing.T) {
	t.Parallel()
	setup, bucket := newWorkerSetup(t), createBucket(t)

	setup.startWorker(bucket.settings...)

	bucket.waitForDocument(`{"rates":[]}`)
	header := bucket.uploadHeader.Load()
	assert.Equal(t, "application/json", header.Get("Content-Type"))
	assert.Equal(t, "public, max-age=300", header.Get("Cache-Control"))
	assert.Contains(t, header.Get("Authorization"), "Credential=key-id/")
	assert.NotContains(t, string(encodeBody(header)), "Checksum")
}

func TestRatesArePublishedWhenS3Returns(t *testing.T) {
	t.Parallel()
	setup, bucket := newWorkerSetup(t), createBucket(t)
	bucket.proxy.setAvailability(false)
	setup.startWorker(append(bucket.settings, "S3_PUBLISH_INTERVAL=1h")...)
	setup.logs.waitForText(t, "task failed")

	bucket.proxy.setAvailability(true)

	bucket.waitForDocument(`{"rates":[]}`)
}

func TestFailingPublicationEndsOnceS3IsTurnedOff(t *testing.T) {
	t.Parallel()
	setup, bucket := newWorkerSetup(t), createBucket(t)
	stopWorker := setup.startWorker(append(bucket.settings, "S3_BUCKET=missing")...)
	setup.logs.waitForText(t, "NoSuchBucket")
	stopWorker()

	setup.startWorker()

	waitUntil(t, "the task is gone", func() bool {
		_, err := setup.queue.findTask("rates:publish")
		return errors.Is(err, asynq.ErrTaskNotFound)
	})
}
