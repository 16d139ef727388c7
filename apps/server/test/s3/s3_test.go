//go:build s3

// Package s3_test runs the media store against SeaweedFS, an S3-compatible server. It needs `weed` on PATH.
package s3_test

import (
	"fmt"
	"net"
	"net/http"
	"os/exec"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/internal/app"
	"soako/internal/config"
	"soako/test/apitest"
)

// findFreePorts holds every port until all are chosen, so they differ.
func findFreePorts(t *testing.T, names ...string) map[string]int {
	portByName := map[string]int{}
	for _, name := range names {
		listener, err := net.Listen("tcp", "127.0.0.1:0")
		require.NoError(t, err)
		defer listener.Close()
		portByName[name] = listener.Addr().(*net.TCPAddr).Port
	}
	return portByName
}

// startSeaweedFS returns the address of an S3 endpoint that has the bucket "photos" and checks signatures.
func startSeaweedFS(t *testing.T) string {
	t.Setenv("AWS_ACCESS_KEY_ID", "soako")
	t.Setenv("AWS_SECRET_ACCESS_KEY", "a key that only tests use")
	t.Setenv("AWS_EC2_METADATA_DISABLED", "true")
	args := []string{
		"server", "-s3", "-ip=127.0.0.1", "-dir=" + t.TempDir(), "-s3.port.iceberg=0",
		"-master.telemetry=false", "-master.volumeSizeLimitMB=16",
	}
	portByFlag := findFreePorts(t, "master.port", "master.port.grpc", "volume.port", "volume.port.grpc",
		"filer.port", "filer.port.grpc", "s3.port", "s3.port.grpc")
	for flag, port := range portByFlag {
		args = append(args, fmt.Sprintf("-%s=%d", flag, port))
	}
	process := exec.CommandContext(t.Context(), "weed", args...)
	require.NoError(t, process.Start())
	t.Cleanup(func() { _ = process.Wait() })

	endpoint := fmt.Sprintf("http://127.0.0.1:%d", portByFlag["s3.port"])
	require.EventuallyWithT(t, func(t *assert.CollectT) {
		response, err := http.Get(endpoint)
		require.NoError(t, err)
		require.NoError(t, response.Body.Close())
		require.Equal(t, http.StatusForbidden, response.StatusCode, "an unsigned request is refused")
	}, 2*time.Minute, 200*time.Millisecond)

	// A bucket is a directory of the filer.
	response, err := http.Post(fmt.Sprintf("http://127.0.0.1:%d/buckets/photos/", portByFlag["filer.port"]), "", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	require.Equal(t, http.StatusCreated, response.StatusCode)
	return endpoint
}

func TestMediaOnS3(t *testing.T) {
	endpoint := startSeaweedFS(t)
	startServer := func(t *testing.T, prefix string) *apitest.Server {
		return apitest.StartServer(t, func(settings *config.Config, _ *app.Dependencies) {
			settings.Media.BucketURL = "s3://photos?region=us-east-1&use_path_style=true&endpoint=" + endpoint + "&prefix=" + prefix
		})
	}

	t.Run("another replica serves an upload", func(t *testing.T) {
		server := startServer(t, "replicas/")
		customer := server.SignUpCustomer()

		response := customer.WithServer(server.StartReplica()).Get(customer.UploadPhoto()).RequireSuccess()

		assert.Equal(t, "image/jpeg", http.DetectContentType(response.Body))
	})

	t.Run("account deletion deletes the objects", func(t *testing.T) {
		server := startServer(t, "deletion/")
		customer := server.SignUpCustomer()
		customer.UploadPhoto()
		require.Len(t, server.ListMediaFiles(), 2)

		customer.Post("/me/deletion", apitest.Object{"password": apitest.Password}).RequireSuccess()

		assert.Empty(t, server.ListMediaFiles())
	})
}
