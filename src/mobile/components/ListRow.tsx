import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorPair } from '../theme/palette';
import { MAX_ICON_TEXT_SCALE, SIZE, SPACING, useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends PropsWithChildren, Pick<TouchableProps, 'role' | 'aria-checked'> {
  title: string;
  titleTone?: 'primary' | 'link';
  subtitle?: string | null;
  icon?: IconGlyph;
  iconColors?: ColorPair;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** For a row of many lines, whose icon belongs beside the first. */
  isTopAligned?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  titleTone,
  subtitle,
  icon,
  iconColors,
  trailing,
  isTopAligned,
  onPress,
  children,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const { colors, textScale } = useTheme();
  const hasIcons = textScale <= MAX_ICON_TEXT_SCALE;
  const style = [styles.row, isTopAligned && styles.topAlignedRow];
  const content = (
    <>
      {icon && hasIcons && <IconCircle icon={icon} colors={iconColors} />}
      <View style={styles.text}>
        <AppText weight="bold" tone={titleTone}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" tone="secondary">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing ??
        (onPress && hasIcons && <Icon glyph={ChevronRight} color={colors.text.secondary} />)}
    </>
  );
  return onPress ? (
    <Touchable {...accessibilityProps} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  topAlignedRow: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
