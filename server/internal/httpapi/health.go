package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"dobotore/server/api"
)

// GetLiveness handles GET /healthz.
func (s *Server) GetLiveness(c *gin.Context) {
	c.JSON(http.StatusOK, api.Health{Status: api.HealthStatusOk})
}

// GetReadiness handles GET /readyz.
func (s *Server) GetReadiness(c *gin.Context) {
	if err := s.SchemaChecker.CheckSchema(c.Request.Context()); err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, api.Health{Status: api.HealthStatusOk})
}
