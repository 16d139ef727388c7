import { ImageManipulator } from 'expo-image-manipulator';
import { photos } from './photos';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

test.each([
  [4000, 3000, [[{ width: 1280 }]]],
  [3000, 4000, [[{ height: 1280 }]]],
  [800, 600, []],
])('limits the longer side of a %d × %d photo', async (width, height, expectedCalls) => {
  const resize = jest.fn();
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({
    resize,
    release: jest.fn(),
    renderAsync: async () => ({
      width,
      height,
      release: jest.fn(),
      saveAsync: async () => ({ uri: 'file:///a.jpg' }),
    }),
  });
  await photos.resizeToJpeg('file:///a.heic', 1280);
  expect(resize.mock.calls).toEqual(expectedCalls);
});
