import { Platform } from 'react-native';
import { androidPlatform } from './androidPlatform';
import { iosPlatform } from './iosPlatform';

export const isAndroid = Platform.OS === 'android';
export const platform = isAndroid ? androidPlatform : iosPlatform;
