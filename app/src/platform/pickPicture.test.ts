import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import '../i18n/setup';
import { pickPicture } from './pickPicture';

const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/small.png' }));
const renderAsync = jest.fn(async () => ({ saveAsync }));
const resize = jest.fn(() => ({ renderAsync }));
ImageManipulator.manipulate.mockReturnValue({ resize });

const pick = (width, height) =>
  launchImageLibraryAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: 'file:///photo.heic', width, height }],
  });

beforeEach(() => jest.clearAllMocks());

test('backing out of the picker gives no picture', async () => {
  expect(await pickPicture()).toBeNull();
});

test.each([
  ['a large picture is made small', 4032, 512],
  ['a small picture is not enlarged', 200, 200],
  ['a picture of unknown size is made small', 0, 512],
])('%s', async (_, side, width) => {
  pick(side, side);
  expect(await pickPicture()).toBe('file:///cache/small.png');
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///photo.heic');
  expect(resize).toHaveBeenCalledWith({ width });
  expect(saveAsync).toHaveBeenCalledWith({ format: 'png' });
});

test('a picture past the limit is refused before it is decoded', async () => {
  pick(10_000, 5001);
  await expect(pickPicture()).rejects.toThrow('at most 50 megapixels');
  expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
});

test('a file that cannot be decoded is called no picture', async () => {
  pick(100, 100);
  renderAsync.mockRejectedValueOnce(new Error('Could not load the image'));
  await expect(pickPicture()).rejects.toThrow('This file is not a picture');
});
