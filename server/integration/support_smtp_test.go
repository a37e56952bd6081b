// The worker trusts the system's roots, which this setting lets the tests replace.
//
//go:debug x509usefallbackroots=1

package integration

import (
	"bytes"
	"crypto/tls"
	"crypto/x509"
	"encoding/base64"
	"errors"
	"io"
	"net/http/httptest"
	"net/mail"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"

	"dobotore/server/internal/config"
)

// smtpServer is a loopback SMTP server that keeps what it receives.
type smtpServer struct {
	// proxy is the server's public address.
	proxy *outageProxy
	// rejectedText makes the server refuse every mail that contains it.
	rejectedText atomic.Pointer[string]

	mutex sync.Mutex
	mails []receivedMail
}

type receivedMail struct {
	isEncrypted bool
	credentials string
	recipients  []string
	header      mail.Header
	body        string
}

var getTrustedTLSConfig = sync.OnceValue(func() *tls.Config {
	certificateSource := httptest.NewTLSServer(nil)
	defer certificateSource.Close()
	roots := x509.NewCertPool()
	roots.AddCert(certificateSource.Certificate())
	x509.SetFallbackRoots(roots)
	return &tls.Config{Certificates: certificateSource.TLS.Certificates}
})

func startSMTPServer(t *testing.T, tlsMode string) *smtpServer {
	t.Helper()
	listener := listenOnLoopback(t)
	inbox := &smtpServer{proxy: startOutageProxy(t, listener.Addr().String())}
	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		return &smtpSession{server: inbox, connection: connection}, nil
	}))
	switch tlsMode {
	case config.SMTPStartTLS:
		server.TLSConfig = getTrustedTLSConfig()
	case config.SMTPImplicitTLS:
		listener = tls.NewListener(listener, getTrustedTLSConfig())
	}
	go func() { _ = server.Serve(listener) }() // returns when the listener closes
	return inbox
}

func (s *smtpServer) listMails() []receivedMail {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.mails)
}

// smtpSession implements smtp.AuthSession.
type smtpSession struct {
	server      *smtpServer
	connection  *smtp.Conn
	credentials string
	recipients  []string
}

func (s *smtpSession) AuthMechanisms() []string             { return []string{sasl.Plain} }
func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Reset()                               { s.recipients = nil }
func (s *smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.credentials = username + ":" + password
		return nil
	}), nil
}

func (s *smtpSession) Rcpt(address string, _ *smtp.RcptOptions) error {
	s.recipients = append(s.recipients, address)
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(base64.NewDecoder(base64.StdEncoding, message.Body))
	if err != nil {
		return err
	}
	if text := s.server.rejectedText.Load(); text != nil && bytes.Contains(body, []byte(*text)) {
		return errors.New("content rejected")
	}
	_, isEncrypted := s.connection.TLSConnectionState()
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.mails = append(s.server.mails, receivedMail{isEncrypted, s.credentials, s.recipients, message.Header, string(body)})
	return nil
}
