import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useVoiceOverAnnouncement } from '../hooks/useVoiceOverAnnouncement';
import { MAX_ICON_TEXT_SCALE, RADIUS, SIZE, SPACING, useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

const DEFAULT_ICONS = { info: Info, warning: TriangleAlert, error: CircleAlert };

interface BannerProps extends PropsWithChildren {
  tone: keyof typeof DEFAULT_ICONS;
  title: string;
  message?: string;
  icon?: IconGlyph;
  /** Makes the whole banner a button. */
  onPress?(): void;
}

export function Banner({
  tone,
  title,
  message,
  icon = DEFAULT_ICONS[tone],
  onPress,
  children,
}: BannerProps): ReactNode {
  const { colors, textScale } = useTheme();
  useVoiceOverAnnouncement(tone === 'error' ? title : null);
  const { fill, label, edge } = colors.banner[tone];
  const style = [styles.banner, { backgroundColor: fill, borderLeftColor: edge }];
  const content = (
    <>
      {textScale <= MAX_ICON_TEXT_SCALE && <Icon glyph={icon} color={label} size={22} />}
      <View style={styles.text}>
        <AppText variant="secondary" weight="bold" color={label}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="secondary" color={label}>
            {message}
          </AppText>
        ) : null}
        {children ? <View style={styles.extra}>{children}</View> : null}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
      <Icon glyph={ChevronRight} color={label} />
    </Touchable>
  ) : (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      // Flattening would move the text out of the live region.
      collapsable={false}
      style={style}
    >
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderLeftWidth: 4,
  },
  text: { flex: 1 },
  extra: { marginTop: SPACING.sm, gap: SPACING.sm },
});
