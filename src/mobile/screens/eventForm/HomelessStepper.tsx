import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/FormField';
import type { IconGlyph } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { FramedInput } from '../../components/TextField';
import { stepHomelessCount } from '../../services/records/eventFormValues';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../theme/theme';

interface HomelessStepperProps {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
  onFocus(): void;
  onBlur(): void;
}

export function HomelessStepper({ error, ...inputProps }: HomelessStepperProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t('event.field.homelessCount');

  function renderStepButton(step: number, icon: IconGlyph, buttonLabel: string): ReactNode {
    return (
      <IconButton
        icon={icon}
        label={buttonLabel}
        color={colors.primarySoft.label}
        onPress={() => inputProps.onChangeText(stepHomelessCount(inputProps.value, step))}
        style={styles.button}
      />
    );
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <AppText variant="secondary" weight="bold" tone="label" style={styles.label}>
          {label}
        </AppText>
        <View style={styles.controls}>
          {renderStepButton(-1, Minus, t('eventForm.decrease'))}
          <View style={styles.inputFrame}>
            <FramedInput
              {...inputProps}
              aria-label={label}
              hasError={Boolean(error)}
              inputMode="numeric"
              enterKeyHint="done"
              selectTextOnFocus
              style={styles.input}
            />
          </View>
          {renderStepButton(1, Plus, t('eventForm.increase'))}
        </View>
      </View>
      {error ? <FieldError>{error}</FieldError> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, textScale }) => ({
  field: { gap: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 88 * textScale },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  button: { borderRadius: RADIUS.card, backgroundColor: colors.primarySoft.fill },
  inputFrame: { width: 26 + 58 * textScale },
  input: { textAlign: 'center', fontWeight: '700' },
}));
