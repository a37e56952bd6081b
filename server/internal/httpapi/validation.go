package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"dobotore/server/api"
)

// requestSchemas are the schemas of openapi.yaml that describe client input.
type requestSchemas struct {
	answerContribution, contactMessage, pushRequest, authenticateMessage *openapi3.Schema
	answerRecord, questionState, session, dailyMission                   *openapi3.Schema
}

var loadRequestSchemas = sync.OnceValues(func() (requestSchemas, error) {
	loader := openapi3.NewLoader()
	document, err := loader.LoadFromData(api.Specification)
	if err != nil {
		return requestSchemas{}, err
	}
	schemas := document.Components.Schemas
	return requestSchemas{
		answerContribution:  schemas["AnswerContribution"].Value,
		contactMessage:      schemas["ContactMessage"].Value,
		pushRequest:         schemas["SyncPushRequest"].Value,
		authenticateMessage: schemas["SyncAuthenticateMessage"].Value,
		answerRecord:        schemas["AnswerRecord"].Value,
		questionState:       schemas["QuestionState"].Value,
		session:             schemas["Session"].Value,
		dailyMission:        schemas["DailyMission"].Value,
	}, document.Validate(loader.Context)
})

// decodeBody reads a JSON body of at most maxBytes that matches schema.
func decodeBody[Body any](c *gin.Context, schema *openapi3.Schema, maxBytes int64) (body Body, err error) {
	data, err := readBody(c, maxBytes)
	if err != nil {
		return body, err
	}
	if body, err = decodeJSON[Body](schema, data); err != nil {
		return body, newInvalidRequestError(err)
	}
	return body, nil
}

func readBody(c *gin.Context, maxBytes int64) ([]byte, error) {
	if !strings.EqualFold(c.ContentType(), gin.MIMEJSON) {
		return nil, errUnsupportedMediaType
	}
	data, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, fmt.Errorf("%w: the body must have at most %d bytes", errPayloadTooLarge, maxBytes)
	}
	if err != nil {
		// The text of a read error holds the client's address.
		return nil, newInvalidRequestError(errors.New("the body is incomplete"))
	}
	return data, nil
}

// decodeJSON validates data against schema and decodes it. An error names the invalid field.
func decodeJSON[Value any](schema *openapi3.Schema, data []byte) (value Value, err error) {
	var document any
	if err := json.Unmarshal(data, &document); err != nil {
		return value, describeJSONError(err)
	}
	if err := schema.VisitJSON(document); err != nil {
		return value, describeJSONError(err)
	}
	if err := json.Unmarshal(data, &value); err != nil {
		return value, describeJSONError(err)
	}
	return value, nil
}

// describeJSONError returns a message of bounded length, since err can quote the input.
func describeJSONError(err error) error {
	schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err)
	if !isSchemaError {
		return fmt.Errorf("malformed JSON: %.200s", err.Error())
	}
	if path := schemaError.JSONPointer(); len(path) > 0 {
		return fmt.Errorf("%.200s: %.200s", strings.Join(path, "."), schemaError.Reason)
	}
	return fmt.Errorf("%.200s", schemaError.Reason)
}
