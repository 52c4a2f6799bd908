import { MEMBER_ROLES } from '@reliefmark/domain';
import AtSign from 'lucide-react-native/icons/at-sign';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ControlledTextField } from '../../components/ControlledTextField';
import { DetailRow } from '../../components/DetailRow';
import { EMAIL_INPUT_PROPS } from '../../components/emailInputProps';
import { FormField } from '../../components/FormField';
import { OptionList } from '../../components/OptionList';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { SessionExpiredBanner } from '../../components/SessionExpiredBanner';
import { useAccount } from '../../hooks/useSession';
import type { StackScreenProps } from '../../navigation/routes';
import { MAX_INVITATIONS_PER_BATCH } from '../../services/accounts/invitations';
import { SPACING } from '../../theme/theme';
import { InvitationResults } from './InvitationResults';
import { useInvitationForm } from './useInvitationForm';

const ROLE_ICONS = { responder: UserRound, body_admin: ShieldUser };

export function InvitationScreen({ navigation }: StackScreenProps<'Invitation'>): ReactNode {
  const { t } = useTranslation();
  const { name, allowedDomains } = useAccount().body!;
  const { control, addressCount, completedCount, report, submitForm } =
    useInvitationForm(allowedDomains);
  const { field: roleField } = useController({ control, name: 'role' });
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (report) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [report]);

  function renderFooter(): ReactNode {
    if (completedCount !== null) {
      const label = t('team.invitation.progress', { completedCount, addressCount });
      return (
        <>
          <ProgressBar label={label} fraction={completedCount / Math.max(addressCount, 1)} />
          <Button isBusy label={label} onPress={submitForm} />
        </>
      );
    }
    if (report && addressCount === 0) {
      return <Button label={t('common.done')} onPress={navigation.goBack} />;
    }
    return (
      <Button
        label={
          addressCount > 1
            ? t('team.invitation.submitBatch', { addressCount })
            : t('team.invitation.submit')
        }
        onPress={submitForm}
      />
    );
  }

  return (
    <Screen
      title={t('team.invitation.title')}
      subtitle={name}
      leading="close"
      scrollRef={scrollRef}
      footer={renderFooter()}
    >
      <SessionExpiredBanner />
      {report && <InvitationResults {...report} />}
      <Card>
        <ControlledTextField
          {...EMAIL_INPUT_PROPS}
          multiline
          scrollEnabled
          control={control}
          name="addresses"
          label={t('team.invitation.addresses')}
          annotation={`${addressCount}/${MAX_INVITATIONS_PER_BATCH}`}
          hint={t('team.invitation.addressesHint')}
          invalidMessage={
            addressCount === 0
              ? t('team.invitation.required')
              : t('team.invitation.tooMany', { limit: MAX_INVITATIONS_PER_BATCH })
          }
          readOnly={completedCount !== null}
          autoComplete="off"
          style={styles.addresses}
        />
        <DetailRow
          icon={AtSign}
          label={t('accreditation.domains.label')}
          value={allowedDomains.join(', ')}
        />
      </Card>
      <Card style={styles.roleCard}>
        <FormField label={t('team.invitation.role')}>
          <OptionList
            label={t('team.invitation.role')}
            options={MEMBER_ROLES.map(role => ({
              value: role,
              icon: ROLE_ICONS[role],
              label: t(`common.role.${role}`),
              description: t(`team.roleDescription.${role}`),
            }))}
            selectedValues={[roleField.value]}
            onPress={role => completedCount === null && roleField.onChange(role)}
          />
        </FormField>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  addresses: { height: 140 },
  roleCard: { paddingBottom: SPACING.xs },
});
