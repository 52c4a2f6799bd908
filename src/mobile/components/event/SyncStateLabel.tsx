import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RecordSyncState } from '../../database/events';
import { SPACING, useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const APPEARANCES = {
  synced: { icon: CloudCheck, tone: 'success' },
  pending: { icon: CloudUpload, tone: 'warning' },
  failed: { icon: CloudAlert, tone: 'error' },
} as const;

export function SyncStateLabel({ syncState }: { syncState: RecordSyncState }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, tone } = APPEARANCES[syncState];
  return (
    <View style={styles.label}>
      <Icon glyph={icon} color={colors.text[tone]} size={16} />
      <AppText variant="caption" weight="bold" tone={tone}>
        {t(`event.syncState.${syncState}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
