import { Passkey, type PasskeyCreateRequest, type PasskeyGetRequest } from 'react-native-passkey';
import type { PasskeyClient, PasskeyOutcome } from '../adapters';

const STATUS_BY_ERROR: Record<string, Exclude<PasskeyOutcome['status'], 'completed'>> = {
  UserCancelled: 'cancelled',
  NoCredentials: 'no_credential',
  CredentialAlreadyExists: 'already_registered',
};

interface NativeCredential {
  id: string;
  rawId?: string;
  type?: string;
  clientExtensionResults?: object;
}

async function awaitCeremony(ceremony: Promise<NativeCredential>): Promise<PasskeyOutcome> {
  try {
    const credential = await ceremony;
    return {
      status: 'completed',
      // WebAuthn's JSON form requires three members that the library can omit.
      credential: {
        ...credential,
        rawId: credential.rawId ?? credential.id,
        type: credential.type ?? 'public-key',
        clientExtensionResults: credential.clientExtensionResults ?? {},
      },
    };
  } catch (failure) {
    return { status: STATUS_BY_ERROR[(failure as { error: string }).error] ?? 'failed' };
  }
}

export function createPasskeyClient(): PasskeyClient {
  return {
    isSupported: () => Passkey.isSupported(),
    createCredential: options => awaitCeremony(Passkey.create(options as PasskeyCreateRequest)),
    getCredential: options => awaitCeremony(Passkey.get(options as PasskeyGetRequest)),
  };
}
