import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';
import { Button } from '../Button';

interface RestoredDraftBannerProps {
  discardDraft(): Promise<boolean>;
  onDiscarded(): void;
}

export function RestoredDraftBanner({
  discardDraft,
  onDiscarded,
}: RestoredDraftBannerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="info"
      icon={FileClock}
      title={t('eventForm.draft.restored')}
      message={t('eventForm.draft.restoredHint')}
    >
      <Button
        variant="outline"
        label={t('eventForm.draft.discard')}
        onPress={async () => (await discardDraft()) && onDiscarded()}
      />
    </Banner>
  );
}
