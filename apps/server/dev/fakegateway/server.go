package fakegateway

import (
	"encoding/json"
	"net/http"

	"github.com/google/uuid"

	"soako/internal/payments"
)

// NewHTTPHandler serves the gateway over the HTTP contract, for tests of the production client and binary.
func (g *Gateway) NewHTTPHandler(apiKey string) http.Handler {
	router := http.NewServeMux()
	router.HandleFunc("POST /charges", func(w http.ResponseWriter, r *http.Request) {
		var request payments.ChargeRequest
		if err := json.NewDecoder(r.Body).Decode(&request); err != nil {
			w.WriteHeader(http.StatusBadRequest)
			return
		}
		charge, err := g.CreateCharge(r.Context(), request)
		writeCharge(w, charge, err)
	})
	router.HandleFunc("GET /charges/{reference}", func(w http.ResponseWriter, r *http.Request) {
		charge, err := g.GetChargeStatus(r.Context(), parseReference(r.PathValue("reference")))
		writeCharge(w, charge, err)
	})
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if r.Header.Get("Authorization") != "Bearer "+apiKey {
			w.WriteHeader(http.StatusUnauthorized)
			return
		}
		router.ServeHTTP(w, r)
	})
}

// writeCharge answers 404 for any err, since ErrChargeNotFound is the only one that Gateway returns.
func writeCharge(w http.ResponseWriter, charge payments.Charge, err error) {
	if err != nil {
		w.WriteHeader(http.StatusNotFound)
		return
	}
	w.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(w).Encode(charge) // It fails only when the client has gone.
}

// parseReference returns the nil UUID, which has no charge, for malformed text.
func parseReference(text string) uuid.UUID {
	reference, _ := uuid.Parse(text)
	return reference
}
