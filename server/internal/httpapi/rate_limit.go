package httpapi

import (
	"math"
	"net/netip"
	"strconv"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
	"golang.org/x/time/rate"
)

// ipv6SubscriberBits is the prefix length that a carrier assigns to one device.
const ipv6SubscriberBits = 64

// limitRequests allows requestCount requests per period for each key, and then responds with limitErr.
func limitRequests[Key comparable](
	requestCount int, period time.Duration, getKey func(*gin.Context) Key, limitErr error,
) gin.HandlerFunc {
	limiter := &keyedLimiter[Key]{requestCount: requestCount, period: period}
	retryAfterSeconds := strconv.Itoa(int(math.Ceil(period.Seconds() / float64(requestCount))))
	return func(c *gin.Context) {
		if !limiter.allowRequest(getKey(c), time.Now()) {
			c.Header("Retry-After", retryAfterSeconds)
			abortWithError(c, limitErr)
		}
	}
}

func getAddressKey(c *gin.Context) netip.Addr {
	address, _ := netip.ParseAddr(c.ClientIP()) // clients without an address share the zero key
	if address = address.Unmap(); address.Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().Addr()
	}
	return address
}

// keyedLimiter keeps one token bucket per key. A bucket that was idle for a whole period is full
// again, so only those used in the current or the previous period are kept.
type keyedLimiter[Key comparable] struct {
	requestCount int
	period       time.Duration

	mutex             sync.Mutex
	periodStart       time.Time
	current, previous map[Key]*rate.Limiter
}

func (l *keyedLimiter[Key]) allowRequest(key Key, now time.Time) bool {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if now.Sub(l.periodStart) >= l.period {
		l.periodStart, l.previous, l.current = now, l.current, map[Key]*rate.Limiter{}
	}
	bucket := l.current[key]
	if bucket == nil {
		if bucket = l.previous[key]; bucket == nil {
			bucket = rate.NewLimiter(rate.Limit(float64(l.requestCount)/l.period.Seconds()), l.requestCount)
		}
		l.current[key] = bucket
	}
	return bucket.AllowN(now, 1)
}
