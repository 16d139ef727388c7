import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPermission } from '../../../test/adapters';
import { fakeApi } from '../../../test/fakeApi';
import { renderElement } from '../../../test/render';
import { getAdapters } from '../../adapters';
import { PhotoField } from './PhotoField';

async function renderField() {
  const onChange = jest.fn();
  await renderElement(<PhotoField label="House photo" urls={[]} onChange={onChange} />);
  return onChange;
}

test('uploads a photo from the camera', async () => {
  fakeApi.onPost('/media').reply(201, { url: '/media/1' });
  const onChange = await renderField();
  fireEvent.press(screen.getByRole('button', { name: 'Camera' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Take photo', disabled: false }));
  await waitFor(() => expect(onChange).toHaveBeenCalledWith(['/media/1']));
});

test('retries a failed upload twice, then offers Retry', async () => {
  fakeApi.onPost('/media').networkError();
  await renderField();
  fireEvent.press(screen.getByRole('button', { name: 'Gallery' }));
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(fakeApi.history.post).toHaveLength(3);
});

test.each(['denied', 'blocked'] as const)(
  'offers only the gallery when the camera is %s',
  async (state) => {
    Object.assign(getAdapters().camera, createPermission(state));
    await renderField();
    expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Gallery' })).toBeOnTheScreen();
  },
);
