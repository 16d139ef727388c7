package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"soako/internal/config"
)

func TestParse_NamesASettingThatWouldFailEveryRequest(t *testing.T) {
	for _, setting := range []string{
		"PASSWORD_HASH_COST=32", "PASSWORD_HASH_COST=3", "REQUESTS_PER_SECOND=0", "DATABASE_POOL_SIZE=0", "PUSH_RELAY_URL=gorush:8088",
	} {
		name, value, _ := strings.Cut(setting, "=")

		_, err := config.Parse(map[string]string{
			"DATABASE_URL": "postgres://localhost/soako", "SESSION_SECRET": strings.Repeat("s", 32), name: value,
		})

		assert.ErrorContains(t, err, name)
	}
}
