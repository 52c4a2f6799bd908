import { type PropsWithChildren, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormatterContext } from '../hooks/useFormatter';
import { useRuntime } from '../hooks/useRuntime';
import { WorkspaceContext } from '../hooks/useWorkspace';
import { createFormatter } from '../services/formatter';

const REFRESH_INTERVAL_MS = 60_000;

export function FormatterProvider({ children }: PropsWithChildren): ReactNode {
  const { t, i18n } = useTranslation();
  const { clock } = useRuntime().adapters;
  const { getTime } = use(WorkspaceContext)?.serverClock ?? clock;
  const [tickCount, setTickCount] = useState(0);
  useEffect(
    () => clock.startTimer(() => setTickCount(tickCount + 1), REFRESH_INTERVAL_MS),
    [clock, tickCount],
  );

  const formatter = useMemo(
    () => ({ ...createFormatter(i18n.language, t, getTime), tickCount }),
    [getTime, i18n.language, t, tickCount],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
