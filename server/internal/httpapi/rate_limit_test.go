package httpapi

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

var limiterStart = time.Date(2026, time.October, 25, 0, 0, 0, 0, time.UTC)

// exhaustBucket returns the number of requests that limiter allows at one instant.
func exhaustBucket(limiter *keyedLimiter[string], key string, elapsed time.Duration) (allowedCount int) {
	for limiter.allowRequest(key, limiterStart.Add(elapsed)) {
		allowedCount++
	}
	return allowedCount
}

func TestLimiterAllowsEachKeyAWholePeriodInOneBurst(t *testing.T) {
	limiter := &keyedLimiter[string]{requestCount: 3000, period: time.Minute}

	assert.Equal(t, 3000, exhaustBucket(limiter, "first", 0))
	assert.Equal(t, 3000, exhaustBucket(limiter, "second", 0))
}

func TestLimiterRefillsEvenlyAcrossAPeriodBoundary(t *testing.T) {
	limiter := &keyedLimiter[string]{requestCount: 60, period: time.Minute}
	exhaustBucket(limiter, "key", 0)

	assert.Equal(t, 59, exhaustBucket(limiter, "key", 59*time.Second))
	assert.Equal(t, 2, exhaustBucket(limiter, "key", 61*time.Second))
}

func TestLimiterEvictsIdleKeys(t *testing.T) {
	limiter := &keyedLimiter[string]{requestCount: 1, period: time.Minute}
	exhaustBucket(limiter, "idle", 0)

	exhaustBucket(limiter, "active", time.Minute)
	exhaustBucket(limiter, "active", 2*time.Minute)

	assert.NotContains(t, limiter.current, "idle")
	assert.NotContains(t, limiter.previous, "idle")
}
