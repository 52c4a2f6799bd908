import {
  browserSupportsWebAuthn,
  type PublicKeyCredentialCreationOptionsJSON,
  type PublicKeyCredentialRequestOptionsJSON,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';
import type { PasskeyClient, PasskeyOutcome } from '../../../src/mobile/platform/adapters';

async function toOutcome(ceremony: Promise<object>): Promise<PasskeyOutcome> {
  try {
    return { status: 'completed', credential: await ceremony };
  } catch (error) {
    const { name } = error as Error;
    if (name === 'InvalidStateError') return { status: 'already_registered' };
    return { status: name === 'NotAllowedError' || name === 'AbortError' ? 'cancelled' : 'failed' };
  }
}

export function createBrowserPasskeyClient(): PasskeyClient {
  return {
    isSupported: browserSupportsWebAuthn,
    createCredential: options =>
      toOutcome(
        startRegistration({ optionsJSON: options as PublicKeyCredentialCreationOptionsJSON }),
      ),
    getCredential: options =>
      toOutcome(
        startAuthentication({ optionsJSON: options as PublicKeyCredentialRequestOptionsJSON }),
      ),
  };
}
