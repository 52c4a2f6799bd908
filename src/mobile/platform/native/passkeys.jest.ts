import { NativeModules } from 'react-native';
import { IS_ANDROID } from '../../../../test/native/support/nativeEvents';
import { createPasskeyClient } from './passkeys';

const client = createPasskeyClient();
const OPTIONS = {
  challenge: 'Y2hhbGxlbmdl',
  rpId: 'relief.example',
  allowCredentials: [{ id: 'a-_b', type: 'public-key' }],
};

test("passes the options on and completes the credential's JSON form", async () => {
  const credential = { id: 'a-_b', response: { signature: 'c2ln' } };
  NativeModules.Passkey.get.mockResolvedValueOnce(
    IS_ANDROID ? JSON.stringify(credential) : credential,
  );

  expect(client.isSupported()).toBe(true);
  expect(await client.getCredential(OPTIONS)).toEqual({
    status: 'completed',
    credential: { ...credential, rawId: 'a-_b', type: 'public-key', clientExtensionResults: {} },
  });
  expect(JSON.parse(NativeModules.Passkey.get.mock.lastCall[0])).toEqual(OPTIONS);
});

test.each([
  ['UserCancelled', 'cancelled'],
  ['NoCredentials', 'no_credential'],
  ['CredentialAlreadyExists', 'already_registered'],
  ['NoCreateOption', 'failed'],
  ['NotConfigured', 'failed'],
])('native error %s gives status %s', async (code, status) => {
  NativeModules.Passkey.create.mockRejectedValueOnce({ code });

  expect(await client.createCredential(OPTIONS)).toEqual({ status });
});
