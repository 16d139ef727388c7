package api_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/dev/fakegateway"
	"soako/internal/openapi"
	"soako/internal/payments"
	"soako/test/apitest"
)

const (
	workloadSeed        = 2027
	workerCount         = 8
	operationsPerWorker = 400
)

// unreliableNetwork loses, repeats and reorders the gateway's replies while isFaulty is set.
type unreliableNetwork struct {
	mutex          sync.Mutex
	random         *rand.Rand
	isFaulty       atomic.Bool
	earlierReplies map[uuid.UUID][]payments.Charge
}

func (n *unreliableNetwork) deliverCall(call apitest.GatewayCall) (payments.Charge, error) {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	if !n.isFaulty.Load() {
		return call.Forward()
	}
	fault := n.random.IntN(10)
	if fault == 0 {
		return payments.Charge{}, errGatewayUnreachable
	}
	charge, err := call.Forward()
	if err != nil || fault == 1 {
		return payments.Charge{}, errGatewayUnreachable
	}
	replies := append(n.earlierReplies[call.Reference], charge)
	n.earlierReplies[call.Reference] = replies
	if fault <= 3 {
		return replies[n.random.IntN(len(replies))], nil
	}
	return charge, nil
}

// moneyWorker sends random operations. All workers share the customers, so their operations collide.
type moneyWorker struct {
	apitest.Marketplace
	t         *testing.T
	random    *rand.Rand
	customers []*apitest.Client
}

func pickRandom[T any](random *rand.Rand, values ...T) T {
	return values[random.IntN(len(values))]
}

// sendCopies sends a request one to three times at once. Any refusal is fine, but no server error.
func (w moneyWorker) sendCopies(send func() *apitest.Response) {
	copyCount := pickRandom(w.random, 1, 1, 2, 3)
	for _, response := range apitest.SendConcurrently(copyCount, func(int) *apitest.Response { return send() }) {
		assert.Less(w.t, response.Status, http.StatusInternalServerError)
	}
}

func (w moneyWorker) pickMobileMoney() apitest.Object {
	suffix := pickRandom(w.random, apitest.SuffixSucceeds, apitest.SuffixSucceeds, apitest.SuffixSucceeds,
		fakegateway.SuffixFails, fakegateway.SuffixNeverAnswers, fakegateway.SuffixSucceedsLate)
	phone := fmt.Sprintf("024%03d%s", 100+w.random.IntN(900), suffix)
	return apitest.Object{"payment": apitest.Object{"method": "momo", "phone": phone, "network": "mtn"}}
}

// pickRecentID returns the id of one of the customer's newest rows, or the nil UUID.
func (w moneyWorker) pickRecentID(table, ownerColumn string, customer *apitest.Client) uuid.UUID {
	ids := apitest.QueryValue[[]uuid.UUID](w.Server,
		`SELECT id FROM `+table+` WHERE `+ownerColumn+` = ? ORDER BY created_at DESC LIMIT 3`, customer.User.ID)
	if len(ids) == 0 {
		return uuid.Nil
	}
	return pickRandom(w.random, ids...)
}

func (w moneyWorker) runOperation() {
	customer := pickRandom(w.random, w.customers...).WithNewIdempotencyKey()
	switch operation := w.random.IntN(100); {
	case operation < 15:
		amount := fmt.Sprintf("%d.%02d", 5+w.random.IntN(20), w.random.IntN(100))
		request := apitest.Merge(w.pickMobileMoney(), apitest.Object{"amountGhs": amount})
		w.sendCopies(func() *apitest.Response { return customer.Post("/wallet/top-ups", request) })
	case operation < 50:
		request := customer.BuildCheckoutRequest(w.Driver,
			pickRandom(w.random, nil, nil, nil, apitest.PayByCash, w.pickMobileMoney(), w.pickMobileMoney()),
			pickRandom(w.random,
				apitest.Object{"expectedTotalGhs": "20.00"}, apitest.Object{"expectedTotalGhs": "18.00", "promoCode": "SCARCE"}))
		w.sendCopies(func() *apitest.Response { return customer.Post("/checkouts", request) })
	case operation < 65:
		bookingID := w.pickRecentID("bookings", "customer_id", customer)
		w.sendCopies(func() *apitest.Response { return customer.CancelBooking(bookingID) })
	case operation < 68:
		bookingID := w.pickRecentID("bookings", "customer_id", customer)
		w.sendCopies(func() *apitest.Response { return w.Driver.RequestStatus(bookingID, openapi.BookingStatusAssigned) })
	case operation < 74:
		paymentID := w.pickRecentID("payments", "user_id", customer)
		w.sendCopies(func() *apitest.Response { return customer.CancelPayment(paymentID) })
	case operation < 88:
		paymentID := w.pickRecentID("payments", "user_id", customer)
		w.sendCopies(func() *apitest.Response { return w.SendWebhook(paymentID) })
	case operation < 97:
		w.Clock.Advance(time.Duration(w.random.IntN(30)) * time.Second)
	default:
		w.ExecuteSQL(`UPDATE drivers SET location_at = ?`, w.Clock.Now())
		assert.NoError(w.t, w.App.RunDueJobs(w.t.Context()))
	}
}

// The seed fixes each worker's choices. Their interleaving differs from run to run.
func TestMoney_IsConservedUnderConcurrentOperationsAndGatewayFaults(t *testing.T) {
	t.Parallel()
	network := &unreliableNetwork{random: rand.New(rand.NewPCG(workloadSeed, 0)), earlierReplies: map[uuid.UUID][]payments.Charge{}}
	network.isFaulty.Store(true)
	market := apitest.StartMarketplace(t, apitest.InterceptGateway(network.deliverCall))
	market.InsertPromoCode("SCARCE", apitest.Object{"max_uses": 30, "per_user_limit": 2})
	customers := make([]*apitest.Client, 20)
	for index := range customers {
		customers[index] = market.SignUpCustomer()
	}

	var workers sync.WaitGroup
	for index := range uint64(workerCount) {
		worker := moneyWorker{market, t, rand.New(rand.NewPCG(workloadSeed, index+1)), customers}
		workers.Go(func() {
			for operationIndex := range operationsPerWorker {
				worker.runOperation()
				if operationIndex%100 == 99 {
					apitest.RequireMoneyInvariants(t, market.DB)
				}
			}
		})
	}
	workers.Wait()
	network.isFaulty.Store(false)
	market.AdvanceClock(time.Hour)

	require.Empty(t, market.Log.GetErrors())
	apitest.RequireChargesReconciled(t, market.DB, market.Gateway.ListCharges())
	for _, exercisedCase := range []string{
		"purpose = 'top_up' AND status = 'succeeded'", "method = 'wallet' AND status = 'refunded'",
		"method = 'momo' AND booking_id IS NOT NULL", "failure_code = 'timed_out' AND credited_ghs IS NOT NULL",
		"failure_code = 'cancelled' AND credited_ghs IS NOT NULL", "failure_code = 'declined'",
	} {
		assert.Positive(t, market.CountRows("payments WHERE "+exercisedCase), exercisedCase)
	}
}
