import { screen } from '@testing-library/react-native';
import { renderElement } from '../../../test/render';
import { useStageQueue } from '../driver/stageQueue';
import { SignOutDialog } from './SignOutDialog';

test('warns that an unsent stage change would be lost', async () => {
  await useStageQueue.setState({ changes: [{ bookingId: 'booking-1', status: 'completed' }] });
  await renderElement(<SignOutDialog visible onCancel={jest.fn()} />);
  expect(screen.getByText(/^Some job updates aren’t sent yet/)).toBeOnTheScreen();
});
