package api_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"soako/internal/openapi"
	"soako/test/apitest"
)

const closeCodeSessionRevoked = 4401

func TestSignOut_ClosesTheSessionsSocketsOnEveryReplica(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	customer := server.SignUpCustomer()
	sockets := []*apitest.Socket{customer.OpenSocket(), customer.WithServer(server.StartReplica()).OpenSocket()}

	customer.Post("/auth/sign-out", nil).RequireSuccess()

	for _, socket := range sockets {
		actualCode, _ := socket.WaitForClose()
		require.Equal(t, closeCodeSessionRevoked, actualCode)
	}
}

func TestSignOut_KeepsTheSocketsOfOtherSessions(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	customer := server.SignUpCustomer()
	otherSocket := server.NewSessionClient(server.SignIn(customer.User.Email, apitest.Password)).OpenSocket()

	customer.Post("/auth/sign-out", nil).RequireSuccess()
	server.RunDueJobs()

	otherSocket.Send("ping", nil).RequireSuccess()
}

func TestSocket_ClosesWhenItsSessionIsDeletedInTheDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	socket := server.SignUpCustomer().OpenSocket()

	server.ExecuteSQL(`DELETE FROM sessions`)
	server.RunDueJobs()

	actualCode, _ := socket.WaitForClose()
	require.Equal(t, closeCodeSessionRevoked, actualCode)
}

func TestOpenSocket_RefusesASignedOutSession(t *testing.T) {
	t.Parallel()
	customer := apitest.StartServer(t).SignUpCustomer()
	customer.Post("/auth/sign-out", nil).RequireSuccess()

	_, refusal := customer.TryOpenSocket()

	refusal.RequireError(openapi.ErrorCodeUnauthenticated)
}
