import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../hooks/useSession';
import { describeError } from '../services/errorMessages';
import { Banner } from './Banner';
import { Button } from './Button';
import { EmptyState, LoadingState } from './EmptyState';
import { SessionExpiredBanner } from './SessionExpiredBanner';

interface QueryProps {
  query: UseQueryResult;
}

function RetryButton({ query }: QueryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant="outline"
      label={t('common.retry')}
      isBusy={query.isFetching}
      onPress={query.refetch}
    />
  );
}

/** The loading or error state of a query that has no data yet. */
export function QueryPlaceholder({
  query,
  errorTitle,
}: QueryProps & { errorTitle: string }): ReactNode {
  const { t } = useTranslation();
  if (!query.isError) return <LoadingState />;
  return (
    <EmptyState icon={CloudOff} title={errorTitle} hint={describeError(query.error, t)}>
      <RetryButton query={query} />
    </EmptyState>
  );
}

/** Says why the data on screen could not be refreshed. `hasData` is false beside a placeholder. */
export function StaleDataBanner({
  query,
  hasData = query.data !== undefined,
}: QueryProps & { hasData?: boolean }): ReactNode {
  const { t } = useTranslation();
  if (useAccount().needsSignIn) return <SessionExpiredBanner />;
  if (!query.isError || !hasData) return null;
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      title={t('common.staleList')}
      message={describeError(query.error, t)}
    >
      <RetryButton query={query} />
    </Banner>
  );
}
