package integration

import (
	"maps"
	"mime"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dobotore/server/api"
	"dobotore/server/dev/fixtures"
	"dobotore/server/internal/config"
)

func deliverMessage(t *testing.T, message api.ContactMessage) receivedMail {
	t.Helper()
	setup := newWorkerSetup(t)
	setup.startWorker()
	setup.submitMessage(message)
	return setup.waitForOnlyMail()
}

func TestMailBodyKeepsJapaneseEmojiAndLineBreaks(t *testing.T) {
	t.Parallel()
	body := "𠮷田です👷‍♂️ ①ｺﾝｸﾘｰﾄ 1m³〜\r\n.\r\nCRのみ\rLFのみ\n" + strings.Repeat("長", 1900)

	mail := deliverMessage(t, fixtures.NewContactMessage(body))

	_, userText, _ := strings.Cut(mail.body, "\r\n\r\n")
	assert.Equal(t, body, userText)
	assert.Equal(t, "text/plain; charset=UTF-8", mail.header.Get("Content-Type"))
	assert.Equal(t, "base64", mail.header.Get("Content-Transfer-Encoding"))
}

func TestMessageCannotAddAHeaderOrARecipient(t *testing.T) {
	t.Parallel()
	body := "Bcc: other@example.test\r\nX-Added: 1\r\n\r\n.\r\nRCPT TO:<other@example.test>\r\nDATA"

	mail := deliverMessage(t, fixtures.NewContactMessage(body))

	plainMail := deliverMessage(t, fixtures.NewContactMessage("本文"))
	assert.Equal(t, slices.Sorted(maps.Keys(plainMail.header)), slices.Sorted(maps.Keys(mail.header)))
	assert.Equal(t, []string{developerAddress}, mail.recipients)
}

func TestReplyAddressReachesTheDeveloperAndIsNeverMailed(t *testing.T) {
	t.Parallel()
	for address, expectedHeader := range map[string]string{
		"candidate@example.test":    "<candidate@example.test>",
		"a..b@carrier.example.test": "",
		"受験者@example.test":          "",
	} {
		message := fixtures.NewContactMessage("本文")
		message.ReplyAddress = &address

		mail := deliverMessage(t, message)

		assert.Equal(t, []string{developerAddress}, mail.recipients)
		assert.Equal(t, expectedHeader, mail.header.Get("Reply-To"))
		assert.Contains(t, mail.body, "返信先: "+address)
	}
}

func TestMailSubjectNamesTheCategory(t *testing.T) {
	t.Parallel()
	for category, label := range map[api.ContactCategory]string{
		api.ContactCategoryQuestion: "問題・解説",
		api.ContactCategoryBug:      "不具合",
		api.ContactCategoryBilling:  "購入",
		api.ContactCategoryOther:    "その他",
	} {
		message := fixtures.NewContactMessage("本文")
		message.Category = category

		subject, err := new(mime.WordDecoder).DecodeHeader(deliverMessage(t, message).header.Get("Subject"))

		require.NoError(t, err)
		assert.Equal(t, "[ドボトレ] お問い合わせ："+label, subject)
	}
}

func TestWorkerAuthenticatesOverTLS(t *testing.T) {
	t.Parallel()
	for _, tlsMode := range []string{config.SMTPStartTLS, config.SMTPImplicitTLS} {
		setup := newWorkerSetup(t)
		setup.smtp = startSMTPServer(t, tlsMode)
		setup.startWorker("SMTP_TLS="+tlsMode, "SMTP_USERNAME=app", "SMTP_PASSWORD=password")

		setup.submitMessage(fixtures.NewContactMessage("本文"))

		mail := setup.waitForOnlyMail()
		assert.True(t, mail.isEncrypted, tlsMode)
		assert.Equal(t, "app:password", mail.credentials, tlsMode)
	}
}

func TestStartTLSNeverFallsBackToPlainText(t *testing.T) {
	t.Parallel()
	setup := newWorkerSetup(t)
	setup.startWorker("SMTP_TLS=" + config.SMTPStartTLS)

	setup.submitMessage(fixtures.NewContactMessage("本文"))

	setup.logs.waitForText(t, "STARTTLS")
	assert.Empty(t, setup.smtp.listMails())
}

func TestTwoWorkersMailEachMessageOnce(t *testing.T) {
	t.Parallel()
	setup := newWorkerSetup(t)
	stopFirst, stopSecond := setup.startWorker(), setup.startWorker()

	for range 20 {
		setup.submitMessage(fixtures.NewContactMessage("本文"))
	}

	setup.waitForUnsentCount(0)
	stopFirst()
	stopSecond()
	assert.Len(t, setup.smtp.listMails(), 20)
}

func TestRetryOfAMailedMessageIsNotMailedAgain(t *testing.T) {
	t.Parallel()
	setup, message := newWorkerSetup(t), fixtures.NewContactMessage("本文")
	setup.startWorker()
	setup.submitMessage(message)
	mail := setup.waitForOnlyMail()

	setup.submitMessage(message)

	assert.Equal(t, mail, setup.waitForOnlyMail())
}

func TestMailOfASignedInUserHoldsOnlyTheFormFields(t *testing.T) {
	t.Parallel()
	setup, message := newWorkerSetup(t), fixtures.NewContactMessage("本文")
	setup.startWorker()
	user := setup.newUserClient("user")
	user.pushRecords(buildRecordOfEachKind()...)

	user.sendContactMessage(message)

	expected := "ID: " + message.ID + "\r\n返信先: なし\r\nアプリのバージョン: 1.0.0\r\n送信日時（端末の時計）: 2026-10-25T01:30:00Z\r\n\r\n本文"
	assert.Equal(t, expected, setup.waitForOnlyMail().body)
}
