import { countCodePoints } from '@reliefmark/domain';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, getTextMetrics, SIZE, SPACING, useTheme } from '../theme/theme';
import { ControlFrame, FormField, type FormFieldProps } from './FormField';
import { Icon, type IconGlyph } from './Icon';
import { IconButton } from './IconButton';

interface FramedInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  value: string;
  onChangeText(text: string): void;
  icon?: IconGlyph;
  trailing?: ReactNode;
  hasError?: boolean;
}

/** A text input with its border and no label; give it an `aria-label`. */
export function FramedInput({
  icon,
  trailing,
  hasError,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: FramedInputProps): ReactNode {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <ControlFrame isFocused={isFocused} hasError={hasError} style={icon && styles.frameWithIcon}>
      {icon && <Icon glyph={icon} color={colors.text.secondary} />}
      <TextInput
        // iOS scrolls the page to the caret only in an input that does not scroll by itself.
        scrollEnabled={false}
        {...inputProps}
        aria-invalid={hasError}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.text.secondary}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
      />
      {trailing}
    </ControlFrame>
  );
}

interface TextFieldProps extends Omit<FramedInputProps, 'hasError'>, FormFieldProps {
  /** Shows a counter of code points. Longer text is kept, so that a paste loses nothing. */
  characterLimit?: number;
}

export function TextField({
  label,
  annotation,
  hint,
  error,
  characterLimit,
  ...inputProps
}: TextFieldProps): ReactNode {
  const counter = characterLimit
    ? `${countCodePoints(inputProps.value)}/${characterLimit}`
    : undefined;
  return (
    <FormField label={label} annotation={annotation ?? counter} hint={hint} error={error}>
      <FramedInput {...inputProps} aria-label={label} hasError={Boolean(error)} />
    </FormField>
  );
}

export function SearchField({
  label,
  value,
  onChangeText,
}: Pick<TextFieldProps, 'label' | 'value' | 'onChangeText'>): ReactNode {
  const { t } = useTranslation();
  return (
    <FramedInput
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value ? (
          <IconButton icon={X} label={t('common.clearSearch')} onPress={() => onChangeText('')} />
        ) : null
      }
    />
  );
}

const useStyles = createThemedStyles(theme => ({
  frameWithIcon: { paddingLeft: SPACING.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touchTarget,
    padding: SPACING.md,
    fontSize: getTextMetrics(theme, 'body').fontSize,
    color: theme.colors.text.primary,
    // The frame draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 96 * theme.textScale, verticalAlign: 'top' },
}));
