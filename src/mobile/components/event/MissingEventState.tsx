import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState';

export function MissingEventState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={MapPinOff}
      title={t('eventDetail.missing.title')}
      hint={t('eventDetail.missing.hint')}
    />
  );
}
