import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {imagePicker} from '../../src/services/image_picker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

test.each([
  ['library', launchImageLibrary],
  ['camera', launchCamera],
])('resolves to plain file paths from the %s', async (source, launchPicker) => {
  launchPicker.mockResolvedValueOnce({
    assets: [{uri: 'file:///tmp/a.jpg'}, {uri: 'file:///tmp/b%201.png'}],
  });

  expect(await imagePicker.pickImages(source)).toEqual([
    '/tmp/a.jpg',
    '/tmp/b 1.png',
  ]);
});

test('resolves to no paths on cancel', async () => {
  launchImageLibrary.mockResolvedValueOnce({didCancel: true});

  expect(await imagePicker.pickImages('library')).toEqual([]);
});

test.each([
  ['permission', 'permissionDenied'],
  ['camera_unavailable', 'cameraUnavailable'],
  ['others', 'pickerFailed'],
])('maps the error %s to %s', async (errorCode, expectedCode) => {
  launchCamera.mockResolvedValueOnce({errorCode});

  await expect(imagePicker.pickImages('camera')).rejects.toMatchObject({
    code: expectedCode,
  });
});

test('requests the options that convert HEIC and preserve GIF', async () => {
  launchImageLibrary.mockResolvedValueOnce({didCancel: true});

  await imagePicker.pickImages('library');

  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({
      assetRepresentationMode: 'compatible',
      quality: Platform.select({android: 1, ios: 0.9}),
    }),
  );
});
