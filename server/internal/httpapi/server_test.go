package httpapi

import (
	"bytes"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dobotore/server/api"
	"dobotore/server/internal/config"
	"dobotore/server/internal/slicex"
)

func TestRouterHasExactlyTheRoutesOfTheContract(t *testing.T) {
	server, err := NewServer(config.Serve{}, Dependencies{})
	require.NoError(t, err)
	generatedRouter := gin.New()
	api.RegisterHandlers(generatedRouter, server)
	formatRoute := func(route gin.RouteInfo) string { return route.Method + " " + route.Path }

	assert.ElementsMatch(t, slicex.Map(generatedRouter.Routes(), formatRoute), slicex.Map(server.router.Routes(), formatRoute))
}

func TestPanicGets500AndIsLoggedWithoutRequestValues(t *testing.T) {
	var logs bytes.Buffer
	server, err := NewServer(config.Serve{}, Dependencies{Logger: slog.New(slog.NewJSONHandler(&logs, nil))})
	require.NoError(t, err)
	server.router.GET("/panic/:value", func(c *gin.Context) { panic(c.Param("value")) })
	recorder := httptest.NewRecorder()

	server.ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, "/panic/request-value", nil))

	assert.Equal(t, http.StatusInternalServerError, recorder.Code)
	assert.Contains(t, logs.String(), `"stack"`)
	assert.NotContains(t, logs.String(), "request-value")
}
