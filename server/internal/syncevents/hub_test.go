package syncevents_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dobotore/server/internal/syncevents"
)

func TestUnreadSignalsAreCombined(t *testing.T) {
	hub := syncevents.NewHub()
	changes, _, err := hub.Subscribe("user")
	require.NoError(t, err)

	hub.NotifyUser("user")
	hub.NotifyUser("user")

	assert.Len(t, changes, 1)
}

func TestOtherUsersGetNoSignal(t *testing.T) {
	hub := syncevents.NewHub()
	changes, _, err := hub.Subscribe("other")
	require.NoError(t, err)

	hub.NotifyUser("user")

	assert.Empty(t, changes)
}

func TestEndedSubscriptionsDoNotCountTowardTheLimit(t *testing.T) {
	hub := syncevents.NewHub()
	for range syncevents.MaxUserSubscriptions + 1 {
		_, unsubscribe, err := hub.Subscribe("user")
		require.NoError(t, err)
		unsubscribe()
	}
}
