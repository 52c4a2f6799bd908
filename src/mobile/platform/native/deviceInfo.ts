import DeviceInfo from 'react-native-device-info';
import { getLocales } from 'react-native-localize';
import type { DeviceInfoProvider } from '../adapters';

export function createDeviceInfoProvider(): DeviceInfoProvider {
  return {
    getDetails: () => ({
      appVersion: `${DeviceInfo.getVersion()} (${DeviceInfo.getBuildNumber()})`,
      systemVersion: `${DeviceInfo.getSystemName()} ${DeviceInfo.getSystemVersion()}`,
      model: DeviceInfo.getModel(),
    }),
    // `important` includes the space that iOS frees on demand, as the Settings app does.
    getFreeDiskBytes: () => DeviceInfo.getFreeDiskStorage('important'),
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  };
}
