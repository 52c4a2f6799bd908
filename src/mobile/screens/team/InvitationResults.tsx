import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { memo, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import {
  hasInvitationFailed,
  INVITATION_OUTCOMES,
  type InvitationReport,
  type InvitationResult,
} from '../../services/accounts/invitations';
import { describeError } from '../../services/errorMessages';
import { SPACING, useTheme } from '../../theme/theme';

/** Keeps the form below the results within reach after a long list. */
const COLLAPSED_RESULT_COUNT = 5;

const OUTCOME_APPEARANCES = {
  failed: { icon: CircleAlert, tone: 'error' },
  skipped: { icon: Info, tone: 'secondary' },
  succeeded: { icon: CircleCheck, tone: 'success' },
} as const;

function ResultRow({ email, status }: InvitationResult): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, tone } = OUTCOME_APPEARANCES[INVITATION_OUTCOMES[status]];
  return (
    <View accessible role="listitem" style={styles.row}>
      <Icon glyph={icon} color={colors.text[tone]} size={24} />
      <View style={styles.text}>
        <AppText variant="secondary" weight="bold" numberOfLines={4}>
          {email}
        </AppText>
        <AppText variant="secondary" tone={tone}>
          {t(`team.invitation.result.${status}`)}
        </AppText>
      </View>
    </View>
  );
}

/** Lists the addresses that need attention first. */
export const InvitationResults = memo(function InvitationResults({
  results,
  error,
}: InvitationReport): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(results.length <= COLLAPSED_RESULT_COUNT + 1);
  const sortedResults = Object.keys(OUTCOME_APPEARANCES).flatMap(outcome =>
    results.filter(({ status }) => INVITATION_OUTCOMES[status] === outcome),
  );
  const failedCount = results.filter(hasInvitationFailed).length;
  const invitedCount = results.filter(({ status }) => status === 'invited').length;
  const title =
    invitedCount > 0
      ? t('team.invitation.invitedCount', { count: invitedCount })
      : t('team.invitation.nobodyInvited');
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Card title={title}>
      {failedCount > 0 && (
        <Banner
          tone="error"
          title={t('team.invitation.failedCount', { count: failedCount })}
          message={error ? describeError(error, t) : t('team.invitation.correctionHint')}
        />
      )}
      <View role="list" style={styles.list}>
        {sortedResults.slice(0, isExpanded ? undefined : COLLAPSED_RESULT_COUNT).map(result => (
          <ResultRow key={result.email} {...result} />
        ))}
      </View>
      {!isExpanded && (
        <Button
          variant="text"
          label={t('team.invitation.showAll', { resultCount: results.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
