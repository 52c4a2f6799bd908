import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFocusedStore } from '../hooks/useFocusedStore';
import { useFormatter } from '../hooks/useFormatter';
import { useWorkspace } from '../hooks/useWorkspace';
import type { SyncStatus } from '../services/sync/syncContext';
import { RADIUS, SHADOW, SIZE, SPACING, useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { HeaderPillButton, MAX_BAR_TEXT_SCALE } from './ScreenHeader';
import { Touchable } from './Touchable';

interface BadgeContent {
  icon: IconGlyph;
  label: string;
  tone: 'synced' | 'active' | 'waiting' | 'failed';
}

function getBadgeContent(status: SyncStatus, t: TFunction): BadgeContent {
  const { isOnline, pendingCount, failedCount, sendingIds, download, lastSyncAt, failure } = status;
  if (failedCount > 0) {
    return {
      icon: isOnline ? CloudAlert : CloudOff,
      label: t('sync.badge.failed', { itemCount: failedCount }),
      tone: 'failed',
    };
  }
  if (pendingCount > 0 && sendingIds.size > 0) {
    return {
      icon: CloudUpload,
      label: t('sync.badge.sending', { itemCount: pendingCount }),
      tone: 'active',
    };
  }
  if (pendingCount > 0) {
    return {
      icon: isOnline ? CloudUpload : CloudOff,
      label: t('sync.badge.pending', { count: pendingCount }),
      tone: 'waiting',
    };
  }
  if (!isOnline) return { icon: CloudOff, label: t('sync.badge.offline'), tone: 'waiting' };
  if (failure) return { icon: CloudAlert, label: t('sync.badge.unreachable'), tone: 'waiting' };
  if (download) {
    const percent = Math.floor((100 * download.receivedCount) / download.totalCount);
    return {
      icon: CloudDownload,
      label: t('sync.badge.downloadingPercent', { percent }),
      tone: 'active',
    };
  }
  if (!lastSyncAt)
    return { icon: CloudDownload, label: t('sync.badge.downloading'), tone: 'active' };
  return { icon: CloudCheck, label: t('sync.badge.synced'), tone: 'synced' };
}

/** Opens the Sync Queue. It floats over the map with its label, or sits in a header with its count. */
export function SyncBadge({ placement }: { placement: 'map' | 'header' }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const navigation = useNavigation();
  const status = useFocusedStore(useWorkspace().sync.status, state => state);
  const { icon, label, tone } = getBadgeContent(status, t);
  const buttonProps = {
    'aria-label': label,
    accessibilityHint: t('sync.badge.hint'),
    testID: 'sync-badge',
    onPress: () => navigation.navigate('SyncQueue'),
  };

  if (placement === 'header') {
    const itemCount = status.failedCount || status.pendingCount;
    return (
      <HeaderPillButton
        {...buttonProps}
        icon={icon}
        colors={tone === 'failed' ? colors.danger : undefined}
        label={itemCount > 0 ? formatNumber(itemCount) : ''}
      />
    );
  }

  const { fill, label: color } = {
    synced: { fill: colors.card, label: colors.text.success },
    active: { fill: colors.card, label: colors.text.link },
    waiting: colors.offline,
    failed: colors.danger,
  }[tone];
  return (
    <Touchable {...buttonProps} style={[styles.badge, { backgroundColor: fill }]}>
      <Icon glyph={icon} color={color} />
      <AppText weight="bold" color={color} maxScale={MAX_BAR_TEXT_SCALE} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.full,
    boxShadow: SHADOW.floating,
  },
});
