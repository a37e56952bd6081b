// Package syncevents signals changes of study data to the connections of this server instance.
package syncevents

import (
	"errors"
	"sync"

	"dobotore/server/internal/study"
)

// MaxUserSubscriptions is the number of connections that one user may have to one instance.
const MaxUserSubscriptions = 20

// ErrTooManySubscriptions means that the user is at MaxUserSubscriptions.
var ErrTooManySubscriptions = errors.New("too many connections for this user")

// Hub routes change signals to subscribers. A slow subscriber never blocks it.
type Hub struct {
	mutex       sync.Mutex
	subscribers map[study.UserID]subscriberSet
}

type subscriberSet map[chan struct{}]struct{}

// NewHub returns a hub without subscribers.
func NewHub() *Hub {
	return &Hub{subscribers: map[study.UserID]subscriberSet{}}
}

// Subscribe returns a channel that receives a signal after the user's records change.
// Signals that the subscriber has not read yet are combined into one.
func (h *Hub) Subscribe(userID study.UserID) (changes <-chan struct{}, unsubscribe func(), err error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if len(h.subscribers[userID]) >= MaxUserSubscriptions {
		return nil, nil, ErrTooManySubscriptions
	}
	if h.subscribers[userID] == nil {
		h.subscribers[userID] = subscriberSet{}
	}
	subscriber := make(chan struct{}, 1)
	h.subscribers[userID][subscriber] = struct{}{}
	return subscriber, func() { h.removeSubscriber(userID, subscriber) }, nil
}

// NotifyUser signals the subscribers of userID.
func (h *Hub) NotifyUser(userID study.UserID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscribers[userID].sendSignal()
}

// NotifyAllUsers signals every subscriber.
func (h *Hub) NotifyAllUsers() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscribers := range h.subscribers {
		subscribers.sendSignal()
	}
}

func (h *Hub) removeSubscriber(userID study.UserID, subscriber chan struct{}) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.subscribers[userID], subscriber)
	if len(h.subscribers[userID]) == 0 {
		delete(h.subscribers, userID)
	}
}

func (s subscriberSet) sendSignal() {
	for subscriber := range s {
		select {
		case subscriber <- struct{}{}:
		default:
		}
	}
}
