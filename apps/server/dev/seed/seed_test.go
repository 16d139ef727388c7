package seed_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/dev/seed"
	"soako/internal/openapi"
	"soako/test/apitest"
)

func TestInsertSampleData_CreatesBothLoginsOnceWhenRepeated(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	require.NoError(t, seed.InsertSampleData(t.Context(), server.DB))
	require.NoError(t, seed.InsertSampleData(t.Context(), server.DB))

	customer := server.NewSessionClient(server.SignIn(seed.CustomerEmail, seed.Password))
	driver := server.NewSessionClient(server.SignIn(seed.DriverEmail, seed.Password))
	assert.Equal(t, "185.00", customer.GetBalance())
	assert.True(t, apitest.Decode[openapi.Driver](driver.Get("/driver")).Verified)
	apitest.RequireMoneyInvariants(t, server.DB)
}

func TestInsertSampleData_LeavesNoUserWhenItFails(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.InsertPromoCode("AKWAABA")

	require.Error(t, seed.InsertSampleData(t.Context(), server.DB))

	assert.Zero(t, apitest.QueryValue[int](server, "SELECT count(*) FROM users"))
}
