package api

import (
	"encoding/json"

	"dobotore/server/internal/answerrate"
)

// NewAggregateRate converts a rate to its wire form.
func NewAggregateRate(rate answerrate.Rate) AggregateRate {
	return AggregateRate{
		QuestionID:   rate.QuestionID,
		Total:        rate.Total(),
		Correct:      rate.CorrectCount,
		ChoiceCounts: rate.ChoiceCounts[:],
	}
}

// MarshalRateList returns the document that GET /v1/rates serves and the worker publishes.
func MarshalRateList(rates []answerrate.Rate) ([]byte, error) {
	list := AggregateRateList{Rates: make([]AggregateRate, len(rates))}
	for index, rate := range rates {
		list.Rates[index] = NewAggregateRate(rate)
	}
	return json.Marshal(list)
}

// RateListCacheControl is the Cache-Control header of that document.
const RateListCacheControl = "public, max-age=300"
