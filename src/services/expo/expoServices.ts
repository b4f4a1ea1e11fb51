import { openSettings } from 'expo-linking';
import { hide } from 'expo-splash-screen';
import { Platform } from 'react-native';

import appConfig from '../../../app.json';
import type { Services } from '../types';
import { AndroidDatePicker } from './AndroidDatePicker';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { haptics } from './haptics';
import { HtmlView } from './HtmlView';
import { imagePicker } from './imagePicker';
import { imageProcessor } from './imageProcessor';
import { IosDatePicker } from './IosDatePicker';
import { keyValueStorage } from './keyValueStorage';
import { printer } from './printer';
import { sharing } from './sharing';

export const expoServices: Services = {
  appVersion: appConfig.expo.version,
  keyValueStorage,
  fileSystem,
  imagePicker,
  imageProcessor,
  printer,
  sharing,
  documentPicker,
  systemSettings: { openAppSettings: () => openSettings() },
  haptics,
  clock: { getNow: () => new Date() },
  splashScreen: { hide: () => hide() },
  DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
  HtmlView,
};
