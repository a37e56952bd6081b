// Package oidcprovider is a loopback OpenID Connect provider for tests and benchmarks. It serves
// discovery and keys with go-oidc's own test server, and signs any claims that it is given.
package oidcprovider

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/json"
	"maps"
	"net/http"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/coreos/go-oidc/v3/oidc/oidctest"
)

// Audience is the default aud claim.
const Audience = "dobotore-api"

// Claims are the payload of a token.
type Claims map[string]any

type signingKey struct {
	id         string
	privateKey *rsa.PrivateKey
}

// Generating a key is slow, so all providers start with the same one.
var getInitialKey = sync.OnceValue(generateKey)

// Provider is a running provider whose issuer is its URL.
type Provider struct {
	*httptest.Server
	// IsDown makes every request fail with 503.
	IsDown atomic.Bool
	key    atomic.Pointer[signingKey]
}

// Start returns a provider that the caller must close.
func Start() *Provider {
	provider := &Provider{}
	provider.key.Store(getInitialKey())
	provider.Server = httptest.NewServer(http.HandlerFunc(provider.handleRequest))
	return provider
}

// RotateKey replaces the signing key and stops publishing the previous one.
func (p *Provider) RotateKey() { p.key.Store(generateKey()) }

// IssueToken returns an access token for subject that is valid for an hour, unless overrides differ.
func (p *Provider) IssueToken(subject string, overrides Claims) string {
	claims := Claims{"iss": p.URL, "aud": Audience, "sub": subject, "exp": time.Now().Add(time.Hour).Unix()}
	maps.Copy(claims, overrides)
	payload, err := json.Marshal(claims)
	if err != nil {
		panic(err)
	}
	key := p.key.Load()
	return oidctest.SignIDToken(key.privateKey, key.id, oidc.RS256, string(payload))
}

func (p *Provider) handleRequest(writer http.ResponseWriter, request *http.Request) {
	if p.IsDown.Load() {
		writer.WriteHeader(http.StatusServiceUnavailable)
		return
	}
	key := p.key.Load()
	server := &oidctest.Server{
		PublicKeys: []oidctest.PublicKey{{PublicKey: key.privateKey.Public(), KeyID: key.id, Algorithm: oidc.RS256}},
	}
	server.SetIssuer("http://" + request.Host)
	server.ServeHTTP(writer, request)
}

func generateKey() *signingKey {
	privateKey, err := rsa.GenerateKey(rand.Reader, 2048)
	if err != nil {
		panic(err)
	}
	return &signingKey{id: rand.Text(), privateKey: privateKey}
}
