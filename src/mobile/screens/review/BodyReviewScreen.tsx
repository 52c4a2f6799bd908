import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { BodyCard } from '../../components/body/BodyCard';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FormField';
import { Screen } from '../../components/Screen';
import { SessionExpiredBanner } from '../../components/SessionExpiredBanner';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import type { StackScreenProps } from '../../navigation/routes';
import { RejectionSheet } from './RejectionSheet';
import { useBodies, useReviewDecision } from './useBodies';

const MAIN_ACTION_BY_STATUS = {
  pending: 'approve',
  approved: 'suspend',
  suspended: 'reinstate',
  rejected: null,
} as const;

export function BodyReviewScreen({ navigation, route }: StackScreenProps<'BodyReview'>): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { requestConfirmation } = useFeedback();
  const [isRejecting, setIsRejecting] = useState(false);
  const body = useBodies().data?.find(({ id }) => id === route.params.body.id) ?? route.params.body;
  const decision = useReviewDecision(body.id, () => {
    setIsRejecting(false);
    if (navigation.isFocused()) navigation.goBack();
  });
  const action = MAIN_ACTION_BY_STATUS[body.status];

  async function requestMainAction(): Promise<void> {
    if (!action) return;
    // Approve is reachable without scrolling to the warnings, so its dialog repeats them.
    const warningLines = (action === 'approve' ? body.warnings : []).map(
      ({ code, domain }) => `• ${t(`review.warning.${code}.title`, { domain })}`,
    );
    const consequence = t(`review.decision.${action}.message`, { email: body.contactEmail });
    const isConfirmed = await requestConfirmation({
      title: t(`review.decision.${action}.title`, { name: body.name }),
      message: `${consequence}\n\n${warningLines.join('\n')}`.trim(),
      confirmLabel: t(`review.decision.${action}.label`),
      isDestructive: action === 'suspend',
    });
    if (isConfirmed) await decision.run({ action });
  }

  function startRejection(): void {
    decision.clearFailure();
    setIsRejecting(true);
  }

  const failure = decision.failureMessage && !isRejecting && (
    <FieldError>{decision.failureMessage}</FieldError>
  );
  const buttons = action && (
    <ButtonRow>
      {body.status === 'pending' && (
        <Button
          isFlexible
          variant="dangerOutline"
          label={t('review.decision.reject.label')}
          disabled={decision.isRunning}
          onPress={startRejection}
        />
      )}
      <Button
        isFlexible
        variant={action === 'suspend' ? 'dangerOutline' : 'primary'}
        label={t(`review.decision.${action}.label`)}
        isBusy={decision.isRunning && !isRejecting}
        onPress={requestMainAction}
      />
    </ButtonRow>
  );

  return (
    <Screen
      title={t('accreditation.section.organisation')}
      leading="back"
      footer={
        (failure || buttons) && (
          <>
            {failure}
            {buttons}
          </>
        )
      }
    >
      <SessionExpiredBanner />
      <BodyCard body={body}>
        <AppText variant="caption" tone="secondary">
          {t('review.requestedAt', { time: formatDateTime(body.createdAt) })}
          {body.reviewedAt &&
            ` · ${t('review.reviewedAt', { time: formatDateTime(body.reviewedAt) })}`}
        </AppText>
      </BodyCard>
      {body.warnings.map(({ code, domain }) => (
        <Banner
          key={`${code} ${domain}`}
          tone="warning"
          title={t(`review.warning.${code}.title`, { domain })}
          message={t(`review.warning.${code}.message`, { domain })}
        />
      ))}
      {body.rejectReason ? (
        <Card title={t('review.reason.label')}>
          <AppText selectable>{body.rejectReason}</AppText>
        </Card>
      ) : null}
      <Card title={t('accreditation.justification.label')}>
        <AppText selectable>{body.justification}</AppText>
      </Card>
      {isRejecting && (
        <RejectionSheet
          contactEmail={body.contactEmail}
          decision={decision}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </Screen>
  );
}
