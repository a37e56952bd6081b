package httpapi

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"dobotore/server/api"
	"dobotore/server/internal/contact"
)

// maxContactBytes fits 2,000 code points even when each is escaped as a surrogate pair.
const maxContactBytes = 32 << 10

// SendContactMessage handles POST /v1/contact.
func (s *Server) SendContactMessage(c *gin.Context) {
	body, err := decodeBody[api.ContactMessage](c, s.schemas.contactMessage, maxContactBytes)
	if err != nil {
		abortWithError(c, err)
		return
	}
	message, err := contact.NormalizeMessage(contact.Message{
		ID:           body.ID,
		Category:     string(body.Category),
		Body:         body.Body,
		ReplyAddress: body.ReplyAddress,
		AppVersion:   body.AppVersion,
		SentAt:       time.Time(body.SentAt),
	})
	if err != nil {
		abortWithError(c, newInvalidRequestError(err))
		return
	}
	if err := s.ContactStore.SaveMessage(c.Request.Context(), message); err != nil {
		abortWithError(c, err)
		return
	}
	c.Status(http.StatusAccepted)
}
