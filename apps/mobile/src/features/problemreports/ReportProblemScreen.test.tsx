import { screen, userEvent } from '@testing-library/react-native';
import { fakeApi, getRequestBodies } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/render';
import { ReportProblemScreen } from './ReportProblemScreen';

const REPORTS_PATH = '/bookings/booking-1/problem-reports';

async function sendReport(reasonTitle: string) {
  fakeApi.onPost(REPORTS_PATH).reply(201);
  await renderScreen(ReportProblemScreen, { params: { bookingId: 'booking-1' } });
  await userEvent.press(screen.getByRole('radio', { name: reasonTitle }));
  await userEvent.press(screen.getByRole('button', { name: 'Send report' }));
}

test('a listed reason needs neither note nor photo', async () => {
  await sendReport('Something was damaged');

  await screen.findByText(/Report sent/);
  expect(getRequestBodies('post', REPORTS_PATH)).toEqual([{ reason: 'damage', note: '' }]);
});

test('"Something else" needs a note', async () => {
  await sendReport('Something else');

  await screen.findByText('Tell us what happened.');
  expect(getRequestBodies('post', REPORTS_PATH)).toEqual([]);
});
