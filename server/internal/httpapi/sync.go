package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"dobotore/server/api"
	"dobotore/server/internal/study"
)

const maxPushBytes = 8 << 20

// PullRecords handles GET /v1/sync.
func (s *Server) PullRecords(c *gin.Context, params api.PullRecordsParams) {
	var cursorText string
	if params.Since != nil {
		cursorText = *params.Since
	}
	since, err := study.ParseCursor(cursorText)
	if err != nil {
		abortWithError(c, err)
		return
	}
	page, err := s.StudyStore.PullRecords(c.Request.Context(), getUserID(c), since)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, encodePage(page))
}

// PushRecords handles PUT /v1/sync.
func (s *Server) PushRecords(c *gin.Context) {
	data, err := readBody(c, maxPushBytes)
	if err != nil {
		abortWithError(c, err)
		return
	}
	batch, err := decodePushBatch(s.schemas, data)
	if err != nil {
		abortWithError(c, err)
		return
	}
	if err := s.StudyStore.PushRecords(c.Request.Context(), getUserID(c), batch.generation, batch.records); err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, api.SyncPushResponse{RejectedRecords: batch.rejectedRecords})
}

// DeleteRecords handles DELETE /v1/sync.
func (s *Server) DeleteRecords(c *gin.Context) {
	generation, err := s.StudyStore.DeleteRecords(c.Request.Context(), getUserID(c), s.Now())
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, api.SyncDeleteResponse{Generation: generation})
}
