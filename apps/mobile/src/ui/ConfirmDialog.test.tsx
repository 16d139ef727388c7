import { fireEvent, screen } from '@testing-library/react-native';
import { renderElement } from '../../test/render';
import { ConfirmDialog } from './ConfirmDialog';

async function renderDialog(loading: boolean) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await renderElement(
    <ConfirmDialog
      visible
      title="Delete?"
      message="This is final."
      confirmLabel="Delete"
      loading={loading}
      {...handlers}
    />,
  );
  return handlers;
}

test('Android Back cancels the dialog', async () => {
  const { onCancel } = await renderDialog(false);
  fireEvent(screen.getByText('Delete?'), 'requestClose');
  expect(onCancel).toHaveBeenCalled();
});

test("VoiceOver's escape gesture cancels the dialog", async () => {
  const { onCancel } = await renderDialog(false);
  fireEvent(screen.getByText('Delete?'), 'accessibilityEscape');
  expect(onCancel).toHaveBeenCalled();
});

test('ignores a second confirmation while the first is running', async () => {
  const { onConfirm } = await renderDialog(true);
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  expect(onConfirm).not.toHaveBeenCalled();
});
