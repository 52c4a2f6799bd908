import type { Passkey } from '@reliefmark/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { SIZE, useTheme } from '../../theme/theme';

interface PasskeyRowProps {
  passkey: Passkey;
  /** Called after the user has confirmed. */
  onRemove(): Promise<void>;
}

export function PasskeyRow({ passkey, onRemove }: PasskeyRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateTime } = useFormatter();
  const { requestConfirmation } = useFeedback();
  const removal = useAsyncAction(onRemove);

  async function requestRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('signIn.passkeys.removal.title'),
      message: t('signIn.passkeys.removal.message'),
      confirmLabel: t('signIn.passkeys.removal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await removal.run();
  }

  return (
    <ListRow
      icon={KeyRound}
      iconColors={colors.primary}
      title={t('signIn.passkeys.createdAt', { time: formatDateTime(passkey.createdAt) })}
      subtitle={
        passkey.lastUsedAt
          ? t('signIn.passkeys.lastUsedAt', { time: formatDateTime(passkey.lastUsedAt) })
          : t('signIn.passkeys.neverUsed')
      }
      trailing={
        removal.isRunning ? (
          <ActivityIndicator aria-hidden color={colors.text.link} style={styles.spinner} />
        ) : (
          <IconButton
            icon={Trash}
            label={t('signIn.passkeys.removal.label')}
            color={colors.text.error}
            onPress={requestRemoval}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  spinner: { width: SIZE.touchTarget, height: SIZE.touchTarget },
});
