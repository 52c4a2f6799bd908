import { IS_ANDROID } from '../../../../test/native/support/nativeEvents';
import { createDeviceInfoProvider } from './deviceInfo';

test('reports the versions, the free space and the languages', async () => {
  const provider = createDeviceInfoProvider();

  expect(provider.getDetails()).toEqual({
    appVersion: '1.0.0 (7)',
    systemVersion: IS_ANDROID ? 'Android 16' : 'iOS 16',
    model: 'Test phone',
  });
  expect(await provider.getFreeDiskBytes()).toBe(5e9);
  expect(provider.getLanguageTags()).toEqual(['en-GB']);
});
