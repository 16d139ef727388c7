package api_test

import (
	"testing"

	"soako/internal/database/databasetest"
	"soako/internal/openapi"
	"soako/test/apitest"
)

func TestRequest_IsUnavailableWhenItsConnectionIsTerminated(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	customer := server.SignUpCustomer()
	lock := databasetest.HoldLock(t, server.DB, `LOCK TABLE places`)
	responses := make(chan *apitest.Response, 1)
	go func() {
		defer close(responses)
		responses <- customer.Get("/places")
	}()

	server.ExecuteSQL(`SELECT pg_terminate_backend(?)`, lock.WaitForBlockedBackend())

	(<-responses).RequireError(openapi.ErrorCodeServiceUnavailable)
}

func TestRequest_IsUnavailableWhenAuthenticationHangs(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	customer := server.SignUpCustomer()
	databasetest.HoldLock(t, server.DB, `LOCK TABLE sessions`)

	customer.Get("/places").RequireError(openapi.ErrorCodeServiceUnavailable)
}
