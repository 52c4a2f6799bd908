import { type ReactNode, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { LoadingState } from '../EmptyState';
import { LoadFailureState } from '../event/LoadFailureState';
import { MissingEventState } from '../event/MissingEventState';
import { Screen } from '../Screen';

interface DraftFormLoaderProps<Setup> {
  title: string;
  /** Called once for each start of the form. Resolves to null when the event is gone. */
  loadSetup(): Promise<Setup | null>;
  renderForm(setup: Setup, restartForm: () => void): ReactNode;
}

function LoadedForm<Setup>({
  title,
  loadSetup,
  renderForm,
  onRestart,
}: DraftFormLoaderProps<Setup> & { onRestart(): void }): ReactNode {
  const { t } = useTranslation();
  const [loadInitialSetup] = useState(() => loadSetup);
  const { data: setup, hasFailed, retryQuery } = useLocalQuery(loadInitialSetup);
  if (setup) return renderForm(setup, onRestart);
  return (
    <Screen title={title} leading="close">
      {setup === null && <MissingEventState />}
      {setup === undefined && !hasFailed && <LoadingState />}
      {hasFailed && <LoadFailureState title={t('eventForm.loadFailed')} onRetry={retryQuery} />}
    </Screen>
  );
}

/** Reads a form's draft before the form mounts, so that a restored draft never replaces new input. */
export function DraftFormLoader<Setup>(props: DraftFormLoaderProps<Setup>): ReactNode {
  const [startCount, restartForm] = useReducer(count => count + 1, 0);
  return <LoadedForm key={startCount} {...props} onRestart={restartForm} />;
}
