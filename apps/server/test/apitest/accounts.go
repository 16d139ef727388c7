package apitest

import (
	"maps"

	"github.com/google/uuid"

	"soako/internal/geo"
	"soako/internal/openapi"
)

// Password is the password of every account that the builders create.
const Password = "correct horse"

// Osu is the position of the builders' homes.
var Osu = geo.Point{Lat: 5.556, Lng: -0.182}

// Merge returns defaults with the fields of overrides applied. A nil value removes its field.
func Merge(defaults Object, overrides ...Object) Object {
	merged := maps.Clone(defaults)
	for _, override := range overrides {
		maps.Copy(merged, override)
	}
	maps.DeleteFunc(merged, func(_ string, value any) bool { return value == nil })
	return merged
}

// BuildSignUpRequest returns a valid request with a unique e-mail address.
func BuildSignUpRequest(overrides ...Object) Object {
	return Merge(Object{
		"name": "Ama Boateng", "email": uuid.NewString() + "@example.com", "password": Password,
		"phone": "0241234567", "location": Object{"lat": Osu.Lat, "lng": Osu.Lng},
	}, overrides...)
}

// SignUpCustomer creates an account and returns its client.
func (s *Server) SignUpCustomer(overrides ...Object) *Client {
	s.t.Helper()
	return s.NewSessionClient(s.NewAnonymousClient().Post("/auth/sign-up", BuildSignUpRequest(overrides...)))
}

// SignIn sends a sign-in request.
func (s *Server) SignIn(email, password string) *Response {
	s.t.Helper()
	return s.NewAnonymousClient().Post("/auth/sign-in", Object{"email": email, "password": password})
}

// NewSessionClient returns a client for the session in response.
func (s *Server) NewSessionClient(response *Response) *Client {
	s.t.Helper()
	session := Decode[openapi.Session](response)
	return &Client{User: session.User, Token: session.Token, server: s}
}
