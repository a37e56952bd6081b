package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"golang.org/x/oauth2"
	"golang.org/x/sync/singleflight"
	"golang.org/x/time/rate"
)

const (
	providerTimeout           = 5 * time.Second
	providerRequestsPerSecond = 4
)

// providerKeySet discovers the provider's signing keys on first use, and again after a failure.
type providerKeySet struct {
	issuerURL  string
	httpClient *http.Client
	discovery  singleflight.Group
	remoteKeys atomic.Pointer[oidc.RemoteKeySet]
}

func newProviderKeySet(issuerURL string) *providerKeySet {
	transport := throttledTransport{rate.NewLimiter(providerRequestsPerSecond, providerRequestsPerSecond)}
	return &providerKeySet{issuerURL: issuerURL, httpClient: &http.Client{Timeout: providerTimeout, Transport: transport}}
}

func (s *providerKeySet) VerifySignature(ctx context.Context, rawToken string) ([]byte, error) {
	if s.remoteKeys.Load() == nil {
		if _, err, _ := s.discovery.Do("", func() (any, error) { return nil, s.discoverKeys() }); err != nil {
			return nil, fmt.Errorf("%w: %w", ErrProviderUnavailable, err)
		}
	}
	payload, err := s.remoteKeys.Load().VerifySignature(ctx, rawToken)
	// RemoteKeySet wraps a cause when it fails to fetch the keys, and none for a bad signature.
	if errors.Unwrap(err) != nil {
		return nil, fmt.Errorf("%w: %w", ErrProviderUnavailable, err)
	}
	return payload, err
}

// discoverKeys is shared by concurrent requests, so it does not use the context of any of them.
func (s *providerKeySet) discoverKeys() error {
	ctx := context.WithValue(context.Background(), oauth2.HTTPClient, s.httpClient)
	provider, err := oidc.NewProvider(ctx, s.issuerURL)
	if err != nil {
		return err
	}
	var metadata struct {
		KeySetURL string `json:"jwks_uri"`
	}
	if err := provider.Claims(&metadata); err != nil {
		return err
	}
	s.remoteKeys.CompareAndSwap(nil, oidc.NewRemoteKeySet(ctx, metadata.KeySetURL))
	return nil
}

// throttledTransport protects the provider: go-oidc fetches the keys for every bad signature.
type throttledTransport struct{ limiter *rate.Limiter }

func (t throttledTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	if err := t.limiter.Wait(request.Context()); err != nil {
		return nil, err
	}
	return http.DefaultTransport.RoundTrip(request)
}
