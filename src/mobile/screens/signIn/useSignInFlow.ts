import type { Session } from '@reliefmark/domain';
import { useEffect, useRef, useState } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import { startSignIn, verifyPasskey, verifySignInCode } from '../../services/accounts/signIn';
import type { SignInFailure } from './signInFailure';

type SignInOperation = 'start' | 'request_code' | 'verify_code';

interface SignInState {
  step: 'email' | 'passkey' | 'code';
  /** The normalised address of the latest attempt. */
  email: string;
  runningOperation: SignInOperation | null;
  failure: SignInFailure | null;
}

/** An ignored or superseded operation has neither succeeded nor failed. */
interface OperationResult {
  isSuccess: boolean;
  failure: SignInFailure | null;
}

/** The asynchronous methods never reject. */
export interface SignInFlow extends SignInState {
  /** Prompts for the user's passkey if there is one, and otherwise has a code mailed. */
  submitEmail(email: string): Promise<OperationResult>;
  requestCode(): Promise<OperationResult>;
  submitCode(code: string): Promise<OperationResult>;
  showStep(step: SignInState['step']): void;
}

export function useSignInFlow(initialEmail: string, onSignedIn?: () => void): SignInFlow {
  const { adapters, publicApi, sessions } = useRuntime();
  const [state, setState] = useState<SignInState>({
    step: 'email',
    email: initialEmail,
    runningOperation: null,
    failure: null,
  });
  const attemptRef = useRef<{ key: string; controller: AbortController }>(null);
  useEffect(() => () => attemptRef.current?.controller.abort(), []);

  function updateState(update: Partial<SignInState>): void {
    setState(current => ({ ...current, ...update }));
  }

  /**
   * Supersedes the running operation, so that a code can be requested during a passkey prompt. A
   * repeat with the same `input` is ignored: it would replace or consume the single-use code.
   */
  async function runOperation(
    operation: SignInOperation,
    input: string,
    execute: (signal: AbortSignal) => Promise<SignInFailure | null>,
  ): Promise<OperationResult> {
    const key = `${operation}:${input}`;
    if (attemptRef.current?.key === key) return { isSuccess: false, failure: null };
    attemptRef.current?.controller.abort();
    attemptRef.current = { key, controller: new AbortController() };
    const { signal } = attemptRef.current.controller;
    updateState({ runningOperation: operation, failure: null });
    const failure = await execute(signal).catch((error: unknown): SignInFailure => ({
      source: 'start',
      error,
    }));
    if (signal.aborted) return { isSuccess: false, failure: null };
    attemptRef.current = null;
    if (failure) adapters.haptics.triggerFeedback('error');
    updateState({ runningOperation: null, failure });
    return { isSuccess: !failure, failure };
  }

  async function completeSignIn(
    verification: Promise<Session>,
    signal: AbortSignal,
  ): Promise<SignInFailure | null> {
    try {
      const session = await verification;
      if (!signal.aborted) await sessions.beginSession(session);
    } catch (error) {
      return { source: 'verification', error };
    }
    if (!signal.aborted) onSignedIn?.();
    return null;
  }

  async function requestChallenge(
    email: string,
    method: 'code' | undefined,
    signal: AbortSignal,
  ): Promise<SignInFailure | null> {
    updateState({ email });
    const challenge = await startSignIn(publicApi, email, method);
    if (signal.aborted) return null;
    updateState({ step: challenge.method });
    if (challenge.method === 'code') return null;

    const outcome = await adapters.passkeys.getCredential(challenge.options);
    if (signal.aborted || outcome.status === 'cancelled') return null;
    if (outcome.status === 'completed') {
      return completeSignIn(verifyPasskey(publicApi, email, outcome.credential), signal);
    }
    const status = outcome.status === 'no_credential' ? outcome.status : 'failed';
    return { source: 'authenticator', status };
  }

  return {
    ...state,
    submitEmail: email =>
      runOperation('start', email, signal =>
        requestChallenge(email, adapters.passkeys.isSupported() ? undefined : 'code', signal),
      ),
    requestCode: () =>
      runOperation('request_code', state.email, signal =>
        requestChallenge(state.email, 'code', signal),
      ),
    submitCode: code =>
      runOperation('verify_code', code, signal =>
        completeSignIn(verifySignInCode(publicApi, state.email, code), signal),
      ),
    showStep(step) {
      attemptRef.current?.controller.abort();
      attemptRef.current = null;
      updateState({ step, runningOperation: null, failure: null });
    },
  };
}
