package httpapi

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"dobotore/server/api"
	"dobotore/server/internal/answerrate"
)

const maxContributionBytes = 1 << 10

// ContributeAnswer handles POST /v1/answers.
func (s *Server) ContributeAnswer(c *gin.Context) {
	body, err := decodeBody[api.AnswerContribution](c, s.schemas.answerContribution, maxContributionBytes)
	if err != nil {
		abortWithError(c, err)
		return
	}
	if err := answerrate.ValidateQuestionID(body.QuestionID, s.Now()); err != nil {
		abortWithError(c, newInvalidRequestError(err))
		return
	}
	err = s.RateStore.CountAnswer(c.Request.Context(), answerrate.Contribution{
		Hash:        answerrate.HashContribution(s.settings.InstallHashSecret, body.InstallID, body.QuestionID),
		QuestionID:  body.QuestionID,
		ChosenIndex: body.ChosenIndex,
		Correct:     body.Correct,
	})
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

// GetRate handles GET /v1/rates/{questionId}.
func (s *Server) GetRate(c *gin.Context, questionID api.QuestionID) {
	if err := answerrate.ValidateQuestionID(questionID, s.Now()); err != nil {
		abortWithError(c, newInvalidRequestError(err))
		return
	}
	rate, err := s.RateStore.GetRate(c.Request.Context(), questionID)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, api.NewAggregateRate(rate))
}

// ListRates handles GET /v1/rates.
func (s *Server) ListRates(c *gin.Context) {
	rates, err := s.RateStore.ListRates(c.Request.Context())
	if err != nil {
		abortWithError(c, err)
		return
	}
	document, err := api.MarshalRateList(rates)
	if err != nil {
		abortWithError(c, err)
		return
	}
	entityTag := fmt.Sprintf(`"%.16x"`, sha256.Sum256(document))
	c.Header("ETag", "W/"+entityTag) // weak, because the gzip and plain encodings share it
	c.Header("Cache-Control", api.RateListCacheControl)
	c.Header("Vary", "Accept-Encoding, Origin") // the CORS middleware replaces the compressor's value
	if strings.Contains(c.GetHeader("If-None-Match"), entityTag) {
		c.Status(http.StatusNotModified)
		return
	}
	c.Data(http.StatusOK, gin.MIMEJSON, document)
}
