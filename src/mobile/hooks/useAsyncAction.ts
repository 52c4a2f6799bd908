import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../services/errorMessages';
import { useFeedback } from './useFeedback';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Never rejects. A call made while another is running is ignored. */
  run(...parameters: Arguments): Promise<void>;
  isRunning: boolean;
}

/** Wraps a press handler. A failure goes to `onError`, by default an error toast. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...parameters: Arguments) => Promise<unknown>,
  onError?: (error: unknown) => void,
): AsyncAction<Arguments> {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let through a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  async function run(...parameters: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...parameters);
    } catch (error) {
      if (onError) onError(error);
      else showToast(describeError(error, t), 'error');
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
