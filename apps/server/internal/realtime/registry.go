package realtime

import (
	"slices"
	"sync"

	"github.com/google/uuid"

	"soako/internal/apperror"
	"soako/internal/openapi"
)

// MaxSocketsPerUser leaves room for the dead sockets of a phone that keeps reconnecting.
const MaxSocketsPerUser = 20

// registry holds the sockets of one replica.
type registry struct {
	mutex         sync.RWMutex
	socketsByUser map[uuid.UUID][]*Socket
	isListening   bool
	isShutDown    bool
	openSockets   sync.WaitGroup
}

func newRegistry() *registry {
	return &registry{socketsByUser: map[uuid.UUID][]*Socket{}}
}

// add refuses a socket while the replica is not listening, because it would miss events unnoticed.
func (r *registry) add(socket *Socket) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if !r.isListening || r.isShutDown {
		return apperror.New(openapi.ErrorCodeServiceUnavailable, "this replica is not receiving events")
	}
	if len(r.socketsByUser[socket.UserID]) >= MaxSocketsPerUser {
		return apperror.New(openapi.ErrorCodeSocketLimitReached, "the user already has %d sockets", MaxSocketsPerUser)
	}
	r.socketsByUser[socket.UserID] = append(r.socketsByUser[socket.UserID], socket)
	r.openSockets.Add(1)
	return nil
}

func (r *registry) remove(socket *Socket) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.socketsByUser[socket.UserID] = slices.DeleteFunc(r.socketsByUser[socket.UserID],
		func(other *Socket) bool { return other == socket })
	if len(r.socketsByUser[socket.UserID]) == 0 {
		delete(r.socketsByUser, socket.UserID)
	}
	r.openSockets.Done()
}

func (r *registry) execute(command command) {
	switch command.Action {
	case actionDeliver:
		for _, socket := range r.findSockets(command.UserIDs) {
			if command.RoomID == uuid.Nil || socket.hasJoined(command.RoomID) {
				socket.send(command.Frame)
			}
		}
	case actionCloseSessions:
		for _, socket := range r.listSockets() {
			if slices.Contains(command.SessionIDs, socket.sessionID) {
				socket.close(closeSessionRevoked)
			}
		}
	case actionDisconnectUsers:
		closeSockets(r.findSockets(command.UserIDs), closeEventsMissed)
	case actionDisconnectAll:
		closeSockets(r.listSockets(), closeEventsMissed)
	}
}

func (r *registry) setListening(isListening bool) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.isListening = isListening
}

func (r *registry) shutDown() {
	r.mutex.Lock()
	r.isShutDown = true
	r.mutex.Unlock()
	closeSockets(r.listSockets(), closeShutdown)
	r.openSockets.Wait()
}

func (r *registry) findSockets(userIDs []uuid.UUID) []*Socket {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	var sockets []*Socket
	for _, userID := range userIDs {
		sockets = append(sockets, r.socketsByUser[userID]...)
	}
	return sockets
}

func (r *registry) listSockets() []*Socket {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	var sockets []*Socket
	for _, userSockets := range r.socketsByUser {
		sockets = append(sockets, userSockets...)
	}
	return sockets
}

func closeSockets(sockets []*Socket, reason *closeReason) {
	for _, socket := range sockets {
		socket.close(reason)
	}
}
