import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {ServiceError} from '../utils/ServiceError';

const UNLIMITED_SELECTION = 0;

const PICKER_OPTIONS = {
  mediaType: 'photo',
  selectionLimit: UNLIMITED_SELECTION,
  assetRepresentationMode: 'compatible',
  // At 1, iOS returns HEIC bytes labelled as JPEG. Below 1, Android re-encodes
  // GIF and WebP.
  quality: Platform.select({android: 1, ios: 0.9}),
};

const ERROR_CODES = {
  camera_unavailable: 'cameraUnavailable',
  permission: 'permissionDenied',
};

function getFilePath(asset) {
  return decodeURIComponent(asset.uri.replace('file://', ''));
}

export const imagePicker = {
  /** Resolves to the paths of temporary copies, or to [] on cancel. */
  async pickImages(source) {
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchPicker(PICKER_OPTIONS);
    if (errorCode) {
      throw new ServiceError(
        ERROR_CODES[errorCode] ?? 'pickerFailed',
        `Image picker failed for source ${source}: ${errorMessage ?? errorCode}`,
      );
    }
    return assets.map(getFilePath);
  },
};
