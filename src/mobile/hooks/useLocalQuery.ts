import { useEffect, useReducer, useState } from 'react';

export interface LocalQuery<Data> {
  /** Undefined until the first load resolves; kept during a later one. */
  data: Data | undefined;
  hasFailed: boolean;
  retryQuery(): void;
}

/** Runs a read of the device database, and again whenever the identity of `loadData` changes. */
export function useLocalQuery<Data>(loadData: () => Promise<Data>): LocalQuery<Data> {
  const [result, setResult] = useState<{ data?: Data; hasFailed?: boolean }>({});
  const [attemptCount, retryQuery] = useReducer(count => count + 1, 0);
  useEffect(() => {
    let isCurrent = true;
    loadData().then(
      data => isCurrent && setResult({ data }),
      () => isCurrent && setResult({ hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [attemptCount, loadData]);
  return { data: result.data, hasFailed: result.hasFailed ?? false, retryQuery };
}
