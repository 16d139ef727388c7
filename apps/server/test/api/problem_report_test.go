package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"soako/internal/openapi"
	"soako/test/apitest"
)

func (f bookingFixture) postProblemReport(overrides ...apitest.Object) *apitest.Response {
	return f.customer.Post(f.buildPath("/problem-reports"), apitest.Merge(apitest.Object{"reason": "job_incomplete"}, overrides...))
}

func (f bookingFixture) listProblemReports(client *apitest.Client) []openapi.ProblemReport {
	return apitest.Decode[openapi.ProblemReportPage](client.Get(f.buildPath("/problem-reports"))).Items
}

func (f bookingFixture) reportAndSetResolution(resolution openapi.ProblemResolution) {
	f.t.Helper()
	report := apitest.Decode[openapi.ProblemReport](f.postProblemReport())
	f.ExecuteSQL("UPDATE problem_reports SET resolution = ?, resolution_note = 'Sorry' WHERE id = ?", resolution, report.ID)
}

func TestCreateProblemReport_IsVisibleToCustomerOnly(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "completed")

	response := f.postProblemReport(apitest.Object{"note": " One bag left ", "photoUrl": f.customer.UploadPhoto()})

	report := apitest.Decode[openapi.ProblemReport](response)
	assert.Equal(t, new("One bag left"), report.Note)
	assert.Equal(t, []openapi.ProblemReport{report}, f.listProblemReports(f.customer))
	assert.Empty(t, f.listProblemReports(f.driver))
}

func TestCreateProblemReport_RefusesPhotoOfAnotherUser(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "completed")

	f.postProblemReport(apitest.Object{"photoUrl": f.driver.UploadPhoto()}).RequireError(openapi.ErrorCodeInvalidRequest)
}

func TestCreateProblemReport_AllowsOneOpenReport(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "completed")
	f.reportAndSetResolution("dismissed")

	f.postProblemReport().RequireError(openapi.ErrorCodeProblemReportOpen)
	f.RunDueJobs()

	f.postProblemReport().RequireSuccess()
}

func TestProblemResolution_IsShownOnceApplied(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "completed")
	f.reportAndSetResolution("resolved")
	assert.Nil(t, f.listProblemReports(f.customer)[0].Resolution)

	f.RunDueJobs()

	report := f.listProblemReports(f.customer)[0]
	assert.Equal(t, new(openapi.ProblemResolutionResolved), report.Resolution)
	assert.Equal(t, new("Sorry"), report.ResolutionNote)
	assert.Empty(t, f.listRefunds())
}

func TestProblemResolution_RefundsCompletedBookingOnceAcrossReplicas(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "completed")
	f.reportAndSetResolution("refunded")

	runConcurrently(f.RunDueJobs, f.StartReplica().RunDueJobs)
	f.RunDueJobs()

	assert.Equal(t, openapi.BookingStatusCompleted, f.getBooking().Status)
	assert.Equal(t, []string{"20.00"}, f.listRefunds())
	assert.Equal(t, []string{"refund_issued", "problem_resolved"}, f.listNotificationTypes(f.customer)[3:])
}

func TestProblemResolution_EndsStuckJobWithRefund(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "in_progress")
	f.reportAndSetResolution("refunded")

	f.RunDueJobs()

	f.assertEndedWithRefund("failed", "support_ended")
}

func TestProblemResolution_DoesNotRepeatEarlierRefund(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "cancelled")
	f.reportAndSetResolution("refunded")

	f.RunDueJobs()

	f.assertEndedWithRefund("cancelled", "customer_cancelled")
}
