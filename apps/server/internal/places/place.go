package places

import (
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"soako/internal/apperror"
	"soako/internal/geo"
	"soako/internal/media"
	"soako/internal/openapi"
	"soako/internal/usertext"
)

var ghanaPostGPSParts = regexp.MustCompile(`^([A-Z][A-Z0-9])(\d{3,5})(\d{4})$`)

// Place is a row of places.
type Place struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	Label        string
	Lat          float64
	Lng          float64
	AddressText  string
	Landmark     *string
	GhanaPostGps *string
	PhotoURL     *string
	IsDefault    bool
	CreatedAt    time.Time
}

func (p *Place) toResponse() openapi.Place {
	return openapi.Place{
		ID: p.ID, Label: p.Label, Lat: p.Lat, Lng: p.Lng, AddressText: p.AddressText,
		Landmark: p.Landmark, GhanaPostGps: p.GhanaPostGps, PhotoURL: p.PhotoURL, IsDefault: p.IsDefault,
	}
}

// applyInput validates input and copies it into the place.
func (p *Place) applyInput(db *gorm.DB, input openapi.PlaceInput) (err error) {
	p.Lat, p.Lng, p.Landmark, p.PhotoURL = input.Lat, input.Lng, usertext.TrimOptional(input.Landmark), input.PhotoURL
	if err = geo.RequireInGhana("location", geo.Point{Lat: p.Lat, Lng: p.Lng}); err != nil {
		return err
	}
	if p.Label, err = usertext.TrimRequired("label", input.Label); err != nil {
		return err
	}
	if p.AddressText, err = usertext.TrimRequired("addressText", input.AddressText); err != nil {
		return err
	}
	if p.GhanaPostGps, err = normalizeGhanaPostGPS(usertext.TrimOptional(input.GhanaPostGps)); err != nil {
		return err
	}
	if p.PhotoURL == nil {
		return nil
	}
	return media.RequireOwnedPhotos(db, p.UserID, "photoUrl", *p.PhotoURL)
}

func normalizeGhanaPostGPS(input *string) (*string, error) {
	if input == nil {
		return nil, nil
	}
	parts := ghanaPostGPSParts.FindStringSubmatch(strings.ToUpper(usertext.RemoveSeparators(*input)))
	if parts == nil {
		return nil, apperror.New(openapi.ErrorCodeGhanaPostGpsInvalid,
			"ghanaPostGps does not have the form GA-059-3733").WithField("ghanaPostGps")
	}
	return new(strings.Join(parts[1:], "-")), nil
}
