package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"soako/test/apitest"
)

func (a sampleAccount) createOtherUsers() map[string]*apitest.Client {
	return map[string]*apitest.Client{"customer": a.server.SignUpCustomer(), "driver": a.server.CreateDriver()}
}

// readEverything returns the owner's response to every authenticated GET.
func (a sampleAccount) readEverything(samples []operationSample) map[string]string {
	bodyByPath := map[string]string{}
	for _, sample := range samples {
		if sample.method == http.MethodGet && !sample.isPublic() {
			bodyByPath[sample.path] = string(sample.send(a.owner).Body)
		}
	}
	return bodyByPath
}

func TestEveryEndpoint_IsPrivateUnlessListed(t *testing.T) {
	t.Parallel()
	var publicOperations []string

	for _, sample := range createSampleAccount(t).listSamples(t) {
		if sample.isPublic() {
			publicOperations = append(publicOperations, sample.operation.OperationID)
		}
	}

	assert.ElementsMatch(t, []string{
		"checkHealth", "getConfig", "signUp", "signIn", "sendPasswordResetCode", "resetPassword",
		"searchAddresses", "reverseGeocode", "receivePaymentWebhook",
	}, publicOperations)
}

func TestEveryEndpoint_RefusesAnonymousCaller(t *testing.T) {
	t.Parallel()
	account := createSampleAccount(t)

	for _, sample := range account.listSamples(t) {
		if !sample.isPublic() {
			assert.Equal(t, http.StatusUnauthorized, sample.send(account.server.NewAnonymousClient()).Status, sample.operation.OperationID)
		}
	}
}

func TestEveryEndpoint_AnswersNotFoundForAnotherUsersResource(t *testing.T) {
	t.Parallel()
	account := createSampleAccount(t)
	samples := account.listSamples(t)

	for role, otherUser := range account.createOtherUsers() {
		for _, sample := range samples {
			if sample.namesResource {
				response := sample.send(otherUser)
				assert.Equal(t, http.StatusNotFound, response.Status, "%s as another %s: %s", sample.operation.OperationID, role, response.Body)
			}
		}
	}
}

func TestEveryEndpoint_RevealsNothingOfAnotherUser(t *testing.T) {
	t.Parallel()
	account := createSampleAccount(t)
	samples := account.listSamples(t)
	secrets := []string{ownerMarker, account.owner.User.Email, account.owner.User.ID.String()}

	for role, otherUser := range account.createOtherUsers() {
		for _, sample := range samples {
			body := string(sample.send(otherUser).Body)
			for _, secret := range secrets {
				assert.NotContains(t, body, secret, "%s as another %s", sample.operation.OperationID, role)
			}
			for _, id := range account.idByCollection {
				if !sample.namesResource {
					assert.NotContains(t, body, id, "%s as another %s", sample.operation.OperationID, role)
				}
			}
		}
	}
}

func TestEveryEndpoint_ChangesNothingOfAnotherUser(t *testing.T) {
	t.Parallel()
	account := createSampleAccount(t)
	samples := account.listSamples(t)
	expectedState := account.readEverything(samples)

	for _, otherUser := range account.createOtherUsers() {
		for _, sample := range samples {
			sample.send(otherUser)
		}
	}

	assert.Equal(t, expectedState, account.readEverything(samples))
}
