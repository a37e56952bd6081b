// Package mail sends contact messages to the developer over SMTP.
package mail

import (
	"context"
	"fmt"
	"strings"
	"time"
	"unicode"

	gomail "github.com/wneessen/go-mail"

	"dobotore/server/internal/config"
	"dobotore/server/internal/contact"
)

const smtpTimeout = 20 * time.Second

var categoryLabels = map[string]string{
	"question": "問題・解説",
	"bug":      "不具合",
	"billing":  "購入",
	"other":    "その他",
}

// SMTPSender mails contact messages to the configured recipient and to nobody else.
type SMTPSender struct{ settings config.Mail }

// NewSMTPSender does not connect; each message uses its own connection.
func NewSMTPSender(settings config.Mail) *SMTPSender { return &SMTPSender{settings: settings} }

// SendMessage returns nil once the SMTP server has accepted message.
func (s *SMTPSender) SendMessage(ctx context.Context, message contact.Message) error {
	mail, err := s.composeMail(message)
	if err != nil {
		return fmt.Errorf("compose mail: %w", err)
	}
	client, err := gomail.NewClient(s.settings.Host, s.buildClientOptions()...)
	if err != nil {
		return fmt.Errorf("configure SMTP client: %w", err)
	}
	if err := client.DialAndSendWithContext(ctx, mail); err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}

func (s *SMTPSender) buildClientOptions() []gomail.Option {
	options := []gomail.Option{gomail.WithPort(s.settings.Port), gomail.WithTimeout(smtpTimeout)}
	switch s.settings.TLSMode {
	case config.SMTPImplicitTLS:
		options = append(options, gomail.WithSSL())
	case config.SMTPNoTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if s.settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(s.settings.Username), gomail.WithPassword(s.settings.Password))
	}
	return options
}

func (s *SMTPSender) composeMail(message contact.Message) (*gomail.Msg, error) {
	// Base64 delivers the user's text byte for byte, including bare CR and LF.
	mail := gomail.NewMsg(gomail.WithEncoding(gomail.EncodingB64))
	if err := mail.From(s.settings.From); err != nil {
		return nil, err
	}
	if err := mail.To(s.settings.Recipient); err != nil {
		return nil, err
	}
	if message.ReplyAddress != nil && isASCII(*message.ReplyAddress) {
		// A carrier address such as a..b@docomo.ne.jp is not valid in a header. The body has it too.
		_ = mail.ReplyTo(*message.ReplyAddress)
	}
	mail.Subject("[ドボトレ] お問い合わせ：" + categoryLabels[message.Category])
	// A stable id lets a mailbox drop the duplicate that at-least-once delivery can produce.
	mail.SetMessageIDWithValue(message.ID + "@contact.dobotore")
	mail.SetBodyString(gomail.TypeTextPlain, formatBody(message))
	return mail, nil
}

func formatBody(message contact.Message) string {
	replyAddress := "なし"
	if message.ReplyAddress != nil {
		replyAddress = *message.ReplyAddress
	}
	return strings.Join([]string{
		"ID: " + message.ID,
		"返信先: " + replyAddress,
		"アプリのバージョン: " + message.AppVersion,
		"送信日時（端末の時計）: " + message.SentAt.UTC().Format(time.RFC3339),
		"",
		message.Body,
	}, "\r\n")
}

func isASCII(text string) bool {
	return !strings.ContainsFunc(text, func(character rune) bool { return character > unicode.MaxASCII })
}
