package pricing

import (
	"slices"

	"soako/internal/apperror"
	"soako/internal/openapi"
)

// Each service's required details. A description does not affect the price, so checkout requires it instead.
var requiredFieldsByService = map[openapi.Service][]string{
	openapi.ServiceRubbish:     {"size"},
	openapi.ServiceContactless: {"size"},
	openapi.ServiceSupply:      {"item", "quantity"},
	openapi.ServiceSewage:      {"tankSize"},
	openapi.ServiceDebris:      {"debrisType", "size"},
}

var optionalFieldByService = map[openapi.Service]string{
	openapi.ServiceTowing: "vehicleDescription",
	openapi.ServiceCargo:  "goodsDescription",
}

// IsTrip reports whether a service has a drop point and is priced by distance.
func IsTrip(service openapi.Service) bool {
	return service == openapi.ServiceTowing || service == openapi.ServiceCargo
}

// validateDetails refuses a missing field, and a field that belongs to another service.
func validateDetails(service openapi.Service, details openapi.BookingDetails) error {
	for _, field := range []struct {
		name  string
		isSet bool
	}{
		{"size", details.Size != nil},
		{"item", details.Item != nil},
		{"quantity", details.Quantity != nil},
		{"tankSize", details.TankSize != nil},
		{"debrisType", details.DebrisType != nil},
		{"vehicleDescription", details.VehicleDescription != nil},
		{"goodsDescription", details.GoodsDescription != nil},
	} {
		isRequired := slices.Contains(requiredFieldsByService[service], field.name)
		if isRequired && !field.isSet {
			return apperror.NewInvalidField("details."+field.name, "is required for service "+string(service))
		}
		if field.isSet && !isRequired && field.name != optionalFieldByService[service] {
			return apperror.NewInvalidField("details."+field.name, "does not apply to service "+string(service))
		}
	}
	return nil
}

// getVariant returns the price_rules variant of validated details.
func getVariant(service openapi.Service, details openapi.BookingDetails) string {
	switch service {
	case openapi.ServiceRubbish, openapi.ServiceContactless:
		return string(*details.Size)
	case openapi.ServiceSupply:
		return string(*details.Item)
	case openapi.ServiceSewage:
		return string(*details.TankSize)
	case openapi.ServiceDebris:
		return string(*details.DebrisType) + "_" + string(*details.Size)
	default:
		return "standard"
	}
}
