import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_REJECT_REASON_LENGTH, rejectionSchema } from '@reliefmark/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ControlledTextField } from '../../components/ControlledTextField';
import { FieldError } from '../../components/FormField';
import { ModalSheet } from '../../components/ModalSheet';
import { useDiscardConfirmation } from '../../hooks/useDiscardGuard';
import type { DecisionAction } from './useBodies';

interface RejectionSheetProps {
  contactEmail: string;
  decision: DecisionAction;
  onClose(): void;
}

export function RejectionSheet({
  contactEmail,
  decision,
  onClose,
}: RejectionSheetProps): ReactNode {
  const { t } = useTranslation();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({ resolver: zodResolver(rejectionSchema), defaultValues: { reason: '' } });
  const confirmDiscard = useDiscardConfirmation({
    title: t('review.reason.discardTitle'),
    message: t('review.reason.discardMessage'),
  });

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <ModalSheet
      title={t('review.decision.reject.title')}
      onClose={requestClose}
      footer={
        <>
          {decision.failureMessage ? <FieldError>{decision.failureMessage}</FieldError> : null}
          <Button
            variant="danger"
            label={t('review.decision.reject.label')}
            isBusy={decision.isRunning}
            onPress={handleSubmit(({ reason }) => decision.run({ action: 'reject', reason }))}
          />
        </>
      }
    >
      <ControlledTextField
        multiline
        control={control}
        name="reason"
        label={t('review.reason.label')}
        invalidMessage={t('review.reason.required')}
        characterLimit={MAX_REJECT_REASON_LENGTH}
      />
      <AppText variant="secondary" tone="secondary">
        {t('review.decision.reject.message', { email: contactEmail })}
      </AppText>
    </ModalSheet>
  );
}
