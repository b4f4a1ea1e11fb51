import {
  getCameraPermissionsAsync,
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

import type { ImagePicker } from '../types';
import { recoverCameraImage, runWithCameraRecovery } from './cameraRecovery';

// Quality 1 copies the original file, so the image processor's encoding is the only lossy step.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

function getAssetUris(result: ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}

/** Android 13 and later grant the library permission without a prompt. */
export const imagePicker: ImagePicker = {
  async requestPermission(source) {
    const response = await (source === 'camera'
      ? requestCameraPermissionsAsync()
      : requestMediaLibraryPermissionsAsync());
    return response.granted;
  },

  async hasPermission(source) {
    const response = await (source === 'camera'
      ? getCameraPermissionsAsync()
      : getMediaLibraryPermissionsAsync());
    return response.granted;
  },

  async pickImages(source, selectionLimit) {
    // The library reads a selectionLimit of 0 as unlimited.
    if (selectionLimit < 1) {
      throw new RangeError(`selectionLimit must be at least 1, received ${selectionLimit}`);
    }
    const result = await (source === 'camera'
      ? runWithCameraRecovery(() => launchCameraAsync(PICKER_OPTIONS))
      : launchImageLibraryAsync({
          ...PICKER_OPTIONS,
          allowsMultipleSelection: selectionLimit > 1,
          orderedSelection: selectionLimit > 1,
          selectionLimit,
        }));
    return getAssetUris(result);
  },

  async getPendingImages() {
    const cameraImageUri = await recoverCameraImage();
    if (cameraImageUri) return [cameraImageUri];
    const result = await getPendingResultAsync();
    if (!result) return [];
    if ('code' in result) {
      throw new Error(`The pending picker result failed with ${result.code}: ${result.message}`);
    }
    return getAssetUris(result);
  },
};
