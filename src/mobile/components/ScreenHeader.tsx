import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ColorPair } from '../theme/palette';
import { createThemedStyles, RADIUS, SIZE, SPACING, useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { IconButton } from './IconButton';
import { Touchable, type TouchableProps } from './Touchable';

/** Bars stay small enough to leave the screen to the content, as the system's own bars do. */
export const MAX_BAR_TEXT_SCALE = 1.25;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Both buttons go back; `close` is for forms. A tab's screen has neither. */
  leading?: 'back' | 'close';
  actions?: ReactNode;
}

interface HeaderButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconGlyph;
  label: string;
}

export function HeaderIconButton(props: HeaderButtonProps): ReactNode {
  return <IconButton {...props} color={useTheme().colors.header.label} />;
}

/** With an empty `label` it shows only the icon, and needs an `aria-label`. */
export function HeaderPillButton({
  icon,
  label,
  colors,
  style,
  ...touchableProps
}: HeaderButtonProps & { colors?: ColorPair }): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const { fill, label: color } = colors ?? theme.colors.headerButton;
  return (
    <Touchable {...touchableProps} style={[styles.pill, { backgroundColor: fill }, style]}>
      <Icon glyph={icon} color={color} />
      {label ? (
        <AppText variant="secondary" weight="bold" color={color} maxScale={MAX_BAR_TEXT_SCALE}>
          {label}
        </AppText>
      ) : null}
    </Touchable>
  );
}

function BackButton({ kind }: { kind: 'back' | 'close' }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderIconButton
      icon={kind === 'back' ? ArrowLeft : X}
      label={kind === 'back' ? t('common.back') : t('common.close')}
      onPress={navigation.goBack}
    />
  );
}

export function ScreenHeader({ title, subtitle, leading, actions }: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  const { header } = useTheme().colors;
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[styles.row, leading && styles.rowWithLeading]}>
        {leading && <BackButton kind={leading} />}
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="header"
            color={header.label}
            maxScale={MAX_BAR_TEXT_SCALE}
            numberOfLines={2}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              color={header.subtitle}
              maxScale={MAX_BAR_TEXT_SCALE}
              numberOfLines={2}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { alignItems: 'center', backgroundColor: colors.header.fill },
  row: {
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  rowWithLeading: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  titles: { flex: 1 },
  pill: {
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADIUS.full,
  },
}));
