import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { MAX_BAR_TEXT_SCALE } from '../ScreenHeader';

interface SaveFooterProps {
  label?: string;
  isEnabled: boolean;
  /** Says why Save is disabled. */
  hint: string | undefined;
  onSubmit(): Promise<void>;
}

export function SaveFooter({ label, isEnabled, hint, onSubmit }: SaveFooterProps): ReactNode {
  const { t } = useTranslation();
  // The busy state is here, so that it does not render the whole form ahead of the save.
  const submission = useAsyncAction(onSubmit);
  return (
    <>
      {hint ? (
        <AppText
          aria-live="polite"
          variant="secondary"
          tone="secondary"
          maxScale={MAX_BAR_TEXT_SCALE}
        >
          {hint}
        </AppText>
      ) : null}
      <Button
        label={label ?? t('common.save')}
        disabled={!isEnabled}
        isBusy={submission.isRunning}
        onPress={submission.run}
      />
    </>
  );
}
