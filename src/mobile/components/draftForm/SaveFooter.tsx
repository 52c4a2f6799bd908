import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AsyncAction } from '../../hooks/useAsyncAction';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { MAX_BAR_TEXT_SCALE } from '../ScreenHeader';

interface SaveFooterProps {
  label?: string;
  isEnabled: boolean;
  /** Says why Save is disabled. */
  hint: string | undefined;
  submission: AsyncAction<[]>;
}

export function SaveFooter({ label, isEnabled, hint, submission }: SaveFooterProps): ReactNode {
  const { t } = useTranslation();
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
