import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH } from '@reliefmark/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ModalSheet } from '../../components/ModalSheet';
import { Pill } from '../../components/Pill';
import { TextField } from '../../components/TextField';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardConfirmation } from '../../hooks/useDiscardGuard';
import { useFeedback } from '../../hooks/useFeedback';
import { useAccount, useSession } from '../../hooks/useSession';
import { describeError } from '../../services/errorMessages';
import { updateProfile } from '../../services/profile';
import { SPACING, useTheme } from '../../theme/theme';

function DisplayNameSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const session = useSession();
  const { displayName } = useAccount().user;
  const [text, setText] = useState(displayName);
  const [requestError, setRequestError] = useState<string>();
  const parsed = displayNameSchema.safeParse(text);

  const save = useAsyncAction(
    async () => {
      if (!parsed.success) return;
      setRequestError(undefined);
      await updateProfile(session, { displayName: parsed.data });
      onClose();
      showToast(t('settings.profile.saved'));
    },
    error => setRequestError(describeError(error, t)),
  );

  const confirmDiscard = useDiscardConfirmation({
    title: t('settings.profile.discardTitle'),
    message: t('settings.profile.discardMessage', { name: displayName }),
  });

  async function requestClose(): Promise<void> {
    if (text === displayName || (await confirmDiscard())) onClose();
  }

  return (
    <ModalSheet
      title={t('settings.profile.edit')}
      onClose={requestClose}
      footer={
        <Button
          label={t('common.save')}
          disabled={!parsed.success}
          isBusy={save.isRunning}
          onPress={save.run}
        />
      }
    >
      <TextField
        label={t('settings.profile.name')}
        hint={t('settings.profile.hint')}
        error={
          parsed.success
            ? requestError
            : t('settings.profile.invalid', { limit: MAX_DISPLAY_NAME_LENGTH })
        }
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={save.run}
        autoCapitalize="words"
        enterKeyHint="done"
      />
    </ModalSheet>
  );
}

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { user } = useAccount();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <RowCard>
        <ListRow
          icon={UserRound}
          iconColors={colors.primary}
          title={user.displayName}
          subtitle={user.email}
          trailing={
            <IconButton
              icon={Pencil}
              label={t('settings.profile.edit')}
              color={colors.text.link}
              onPress={() => setIsEditing(true)}
            />
          }
        >
          <View style={styles.role}>
            <Pill label={t(`common.role.${user.role}`)} colors={colors.primarySoft} />
          </View>
        </ListRow>
      </RowCard>
      {isEditing && <DisplayNameSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ role: { alignItems: 'flex-start', marginTop: SPACING.sm } });
