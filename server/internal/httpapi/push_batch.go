package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"

	"dobotore/server/api"
	"dobotore/server/internal/study"
)

// Validation builds a tree that is many times the size of its input, so its inputs are bounded.
const (
	maxRecordBytes   = 512 << 10 // twice the largest valid session
	maxEnvelopeBytes = 4 << 10
)

var recordListNames = []string{"answerRecords", "questionStates", "sessions", "dailyMissions"}

// pushBatch is a SyncPushRequest divided into its valid and its rejected records.
type pushBatch struct {
	generation      int
	records         study.Records
	rejectedRecords []api.RejectedRecord
	rawLists        map[string][]json.RawMessage
}

// decodePushBatch validates the envelope and each record separately, so that one invalid record
// does not block the rest.
func decodePushBatch(schemas requestSchemas, data []byte) (*pushBatch, error) {
	envelopeData, rawLists, err := splitPushRequest(data)
	if err != nil {
		return nil, err
	}
	envelope, err := decodeJSON[api.SyncPushRequest](schemas.pushRequest, envelopeData)
	if err != nil {
		return nil, newInvalidRequestError(err)
	}
	batch := &pushBatch{generation: envelope.Generation, rejectedRecords: []api.RejectedRecord{}, rawLists: rawLists}
	batch.records = study.Records{
		AnswerRecords:  decodeRecordList(batch, "answerRecords", "id", schemas.answerRecord, decodeAnswerRecord),
		QuestionStates: decodeRecordList(batch, "questionStates", "questionId", schemas.questionState, decodeQuestionState),
		Sessions:       decodeRecordList(batch, "sessions", "id", schemas.session, decodeSession),
		DailyMissions:  decodeRecordList(batch, "dailyMissions", "date", schemas.dailyMission, decodeDailyMission),
	}
	return batch, nil
}

// splitPushRequest returns the request with its lists emptied, and the elements of each list.
func splitPushRequest(data []byte) (envelope []byte, rawLists map[string][]json.RawMessage, err error) {
	var fields map[string]json.RawMessage
	if err := json.Unmarshal(data, &fields); err != nil {
		return nil, nil, newInvalidRequestError(errors.New("the body must be a well-formed JSON object"))
	}
	rawLists = map[string][]json.RawMessage{}
	remainingCount := study.MaxBatchRecords
	for _, name := range recordListNames {
		if !bytes.HasPrefix(fields[name], []byte("[")) {
			return nil, nil, newInvalidRequestError(fmt.Errorf("%s: must be an array", name))
		}
		if rawLists[name], err = splitRecordList(fields[name], remainingCount); err != nil {
			return nil, nil, err
		}
		remainingCount -= len(rawLists[name])
		fields[name] = json.RawMessage("[]")
	}
	if envelope, err = json.Marshal(fields); len(envelope) > maxEnvelopeBytes {
		return nil, nil, newInvalidRequestError(errors.New("the body must hold only generation and the record lists"))
	}
	return envelope, rawLists, err
}

// splitRecordList returns the elements of a well-formed JSON array, and stops after maxCount.
func splitRecordList(list json.RawMessage, maxCount int) ([]json.RawMessage, error) {
	decoder := json.NewDecoder(bytes.NewReader(list))
	if _, err := decoder.Token(); err != nil {
		return nil, newInvalidRequestError(err)
	}
	var elements []json.RawMessage
	for decoder.More() {
		if len(elements) == maxCount {
			return nil, fmt.Errorf("%w: a batch must have at most %d records", errPayloadTooLarge, study.MaxBatchRecords)
		}
		var element json.RawMessage
		if err := decoder.Decode(&element); err != nil {
			return nil, newInvalidRequestError(err)
		}
		elements = append(elements, element)
	}
	return elements, nil
}

// decodeRecordList returns the valid records of one list and adds the others to batch.rejectedRecords.
func decodeRecordList[Wire, Record any](
	batch *pushBatch, listName, keyField string, schema *openapi3.Schema, convert func(Wire) Record,
) []Record {
	records := make([]Record, 0, len(batch.rawLists[listName]))
	for index, data := range batch.rawLists[listName] {
		record, err := decodeRecord[Wire](schema, data)
		if err == nil {
			records = append(records, convert(record))
			continue
		}
		key := findRecordKey(data, keyField)
		if key == "" {
			key = fmt.Sprintf("%s[%d]", listName, index)
		}
		batch.rejectedRecords = append(batch.rejectedRecords, api.RejectedRecord{Key: key, Reason: err.Error()})
	}
	return records
}

func decodeRecord[Wire any](schema *openapi3.Schema, data []byte) (record Wire, err error) {
	if len(data) > maxRecordBytes {
		return record, fmt.Errorf("the record must have at most %d bytes", maxRecordBytes)
	}
	return decodeJSON[Wire](schema, data)
}

// findRecordKey returns "" unless data is an object with a string in keyField.
func findRecordKey(data []byte, keyField string) string {
	var fields map[string]json.RawMessage
	var key string
	if json.Unmarshal(data, &fields) != nil || json.Unmarshal(fields[keyField], &key) != nil {
		return ""
	}
	return fmt.Sprintf("%.200s", key)
}
