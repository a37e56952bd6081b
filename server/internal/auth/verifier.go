// Package auth resolves an OpenID Connect access token to a user.
package auth

import (
	"context"
	"errors"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/google/uuid"

	"dobotore/server/internal/study"
)

// Errors of VerifyToken.
var (
	ErrInvalidToken        = errors.New("the Bearer token is missing, invalid or expired")
	ErrProviderUnavailable = errors.New("the identity provider is unavailable")
)

var signingAlgorithms = []string{
	oidc.RS256, oidc.RS384, oidc.RS512, oidc.PS256, oidc.PS384, oidc.PS512,
	oidc.ES256, oidc.ES384, oidc.ES512, oidc.EdDSA,
}

// Identity is the holder of a verified token.
type Identity struct {
	UserID    study.UserID
	ExpiresAt time.Time
}

// Verifier checks JWT access tokens of one issuer and audience.
type Verifier struct {
	issuerURL string
	config    *oidc.Config
	keySet    *providerKeySet
}

// NewVerifier does not contact the provider, so the server can start while the provider is down.
func NewVerifier(issuerURL, audience string) *Verifier {
	return &Verifier{
		issuerURL: issuerURL,
		config:    &oidc.Config{ClientID: audience, SupportedSigningAlgs: signingAlgorithms},
		keySet:    newProviderKeySet(issuerURL),
	}
}

// VerifyToken returns the token's holder, ErrInvalidToken or ErrProviderUnavailable.
func (v *Verifier) VerifyToken(ctx context.Context, rawToken string) (Identity, error) {
	recorder := &signatureErrorRecorder{keySet: v.keySet}
	token, err := oidc.NewVerifier(v.issuerURL, recorder, v.config).Verify(ctx, rawToken)
	if errors.Is(recorder.err, ErrProviderUnavailable) {
		return Identity{}, recorder.err
	}
	if err != nil || token.Subject == "" {
		return Identity{}, ErrInvalidToken // err is dropped because it quotes claims
	}
	// A derived id keeps the subject, which some providers set to a mail address, out of the database.
	userID := uuid.NewSHA1(uuid.NameSpaceURL, []byte(v.issuerURL+"#"+token.Subject))
	return Identity{UserID: study.UserID(userID.String()), ExpiresAt: token.Expiry}, nil
}

// signatureErrorRecorder keeps the key set's error for one verification, since go-oidc flattens
// it to text, after which an outage looks like a bad signature.
type signatureErrorRecorder struct {
	keySet oidc.KeySet
	err    error
}

func (r *signatureErrorRecorder) VerifySignature(ctx context.Context, rawToken string) (payload []byte, err error) {
	payload, r.err = r.keySet.VerifySignature(ctx, rawToken)
	return payload, r.err
}
