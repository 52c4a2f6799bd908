import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useVoiceOverAnnouncement } from '../hooks/useVoiceOverAnnouncement';
import { createThemedStyles, RADIUS, SIZE, SPACING } from '../theme/theme';
import { AppText } from './AppText';

export interface FormFieldProps {
  label: string;
  /** Shown at the end of the label's line: a character counter, or the chosen value. */
  annotation?: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

export function FieldError({ children }: { children: string }): ReactNode {
  useVoiceOverAnnouncement(children);
  return (
    <AppText role="alert" aria-live="polite" variant="secondary" tone="error">
      {children}
    </AppText>
  );
}

/** A label above a control, and the control's hint or error below it. */
export function FormField({
  label,
  annotation,
  hint,
  error,
  children,
}: PropsWithChildren<FormFieldProps>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="secondary" weight="bold" tone="label" style={styles.label}>
          {label}
        </AppText>
        {annotation ? (
          <AppText variant="secondary" tone={error ? 'error' : 'secondary'}>
            {annotation}
          </AppText>
        ) : null}
      </View>
      {children}
      {error ? <FieldError>{error}</FieldError> : null}
      {hint && !error ? (
        <AppText variant="secondary" tone="secondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

interface ControlFrameProps extends ViewProps {
  isFocused?: boolean;
  hasError?: boolean;
}

/** The border around an input, a picker or a date control. */
export function ControlFrame({
  isFocused,
  hasError,
  style,
  ...viewProps
}: ControlFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[
        styles.frame,
        isFocused && styles.focusedFrame,
        hasError && styles.invalidFrame,
        style,
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: SPACING.xs },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  label: { flexShrink: 1 },
  frame: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  focusedFrame: { borderColor: colors.text.link, boxShadow: `0 0 0 1px ${colors.text.link}` },
  invalidFrame: { borderColor: colors.text.error, boxShadow: `0 0 0 1px ${colors.text.error}` },
}));
