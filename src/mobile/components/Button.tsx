import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, Platform, View } from 'react-native';
import { createThemedStyles, RADIUS, SIZE, SPACING, useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: 'primary' | 'outline' | 'danger' | 'dangerOutline' | 'text';
  icon?: IconGlyph;
  isBusy?: boolean;
  /** Shares the width of a `ButtonRow` with its siblings. */
  isFlexible?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy,
  isFlexible,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const appearance = {
    primary: { ...colors.primary, border: colors.primary.fill },
    danger: { ...colors.danger, border: colors.danger.fill },
    outline: { fill: colors.card, label: colors.text.link, border: colors.text.link },
    dangerOutline: { fill: colors.card, label: colors.text.error, border: colors.text.error },
    text: {
      fill: 'transparent',
      label: disabled ? colors.text.secondary : colors.text.link,
      border: 'transparent',
    },
    disabled: {
      fill: colors.neutral.fill,
      label: colors.text.secondary,
      border: colors.neutral.fill,
    },
  }[disabled && variant !== 'text' ? 'disabled' : variant];

  return (
    <Touchable
      // Android names an unlabelled view "busy" for `aria-busy`, and never clears that name.
      aria-label={Platform.OS === 'android' ? label : undefined}
      {...touchableProps}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isFlexible && styles.flexible,
        { backgroundColor: appearance.fill, borderColor: appearance.border },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={appearance.label} />
      ) : (
        icon && <Icon glyph={icon} color={appearance.label} />
      )}
      <AppText weight="bold" color={appearance.label} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Lays `isFlexible` buttons side by side, and stacks them when the text is too large for that. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createThemedStyles(({ textScale }) => ({
  button: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  flexible: { flexGrow: 1, flexShrink: 1, flexBasis: 116 * textScale },
  label: { flexShrink: 1, textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.sm },
}));
