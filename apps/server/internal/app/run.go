package app

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"strconv"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	readHeaderTimeout = 10 * time.Second
	// A photo upload on a weak mobile connection is the slowest request.
	transferTimeout = 2 * time.Minute
	shutdownTimeout = 30 * time.Second
	maxHeaderBytes  = 16 << 10
)

// Run serves HTTP and runs the jobs until ctx is cancelled, then lets open requests finish.
func (a *App) Run(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		return a.serveHTTP(ctx, "PORT", net.JoinHostPort(a.settings.Host, strconv.Itoa(a.settings.Port)), a.Router)
	})
	if address := a.settings.MetricsAddress; address != "" {
		group.Go(func() error { return a.serveHTTP(ctx, "METRICS_ADDRESS", address, a.NewPrivateHandler()) })
	}
	group.Go(func() error {
		a.runScheduler(ctx)
		return nil
	})
	return group.Wait()
}

func (a *App) serveHTTP(ctx context.Context, settingName, address string, handler http.Handler) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("%s: %w", settingName, err)
	}
	a.logger.Info("listening", "setting", settingName, "address", listener.Addr().String())

	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	select {
	case err := <-serveResult:
		return err
	case <-ctx.Done():
	}

	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownContext); err != nil {
		return errors.Join(err, server.Close())
	}
	return nil
}
