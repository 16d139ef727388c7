package money_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/internal/money"
)

func TestAmount_MarshalsAsStringWithTwoDecimals(t *testing.T) {
	actual, err := json.Marshal([]money.Amount{{}, money.MustParse("18"), money.MustParse("-40.5")})

	require.NoError(t, err)
	assert.JSONEq(t, `["0.00", "18.00", "-40.50"]`, string(actual))
}

func TestFormat_GroupsThousands(t *testing.T) {
	assert.Equal(t, "GH₵1,234.50", money.MustParse("1234.5").Format())
}
