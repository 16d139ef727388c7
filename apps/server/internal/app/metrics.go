package app

import (
	"net/http"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

type metrics struct {
	registry        *prometheus.Registry
	requestDuration *prometheus.HistogramVec
	jobDuration     *prometheus.HistogramVec
}

func (a *App) buildMetrics() (metrics, error) {
	pool, err := a.db.DB()
	if err != nil {
		return metrics{}, err
	}
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "soako"),
	)
	factory := promauto.With(registry)
	factory.NewGaugeFunc(prometheus.GaugeOpts{Name: "soako_open_sockets", Help: "WebSockets open on this replica."},
		func() float64 { return float64(a.Services.Broker.CountSockets()) })
	return metrics{
		registry: registry,
		requestDuration: factory.NewHistogramVec(
			prometheus.HistogramOpts{Name: "soako_request_duration_seconds", Help: "Duration of HTTP requests."},
			[]string{"method", "route", "status"}),
		jobDuration: factory.NewHistogramVec(
			prometheus.HistogramOpts{Name: "soako_job_duration_seconds", Help: "Duration of periodic job runs."},
			[]string{"job", "failed"}),
	}, nil
}

// NewPrivateHandler serves what only the operator may read: /metrics, and /livez, which answers while the process runs.
func (a *App) NewPrivateHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(a.metrics.registry, promhttp.HandlerOpts{}))
	mux.HandleFunc("GET /livez", func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(http.StatusOK) })
	return mux
}
