import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { SIZE, SPACING, useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { ControlFrame, FormField, type FormFieldProps } from './FormField';
import { Icon } from './Icon';
import type { Option } from './OptionList';
import { OptionSheet } from './OptionSheet';
import { Touchable } from './Touchable';

interface PickerFieldProps<Value> extends FormFieldProps {
  value: Value | null;
  options: readonly Option<Value>[];
  onChange(value: Value): void;
}

/**
 * The app draws the closed field, and a transparent system picker over it opens the options. The
 * iOS picker is an inline wheel, which is hard to set in gloves, so iOS gets a sheet of rows.
 */
export function PickerField<Value extends string>({
  value,
  options,
  onChange,
  ...fieldProps
}: PickerFieldProps<Value>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isActive, setIsActive] = useState(false);
  const { label, error } = fieldProps;
  const valueLabel = options.find(option => option.value === value)?.label ?? t('common.choose');
  const usesSheet = Platform.OS === 'ios';

  return (
    <FormField {...fieldProps}>
      <ControlFrame isFocused={isActive} hasError={Boolean(error)}>
        <View aria-hidden style={styles.value}>
          <AppText tone={value ? 'primary' : 'secondary'} style={styles.valueText}>
            {valueLabel}
          </AppText>
          <Icon glyph={ChevronDown} color={colors.text.secondary} />
        </View>
        {usesSheet ? (
          <Touchable
            role="combobox"
            aria-label={label}
            aria-valuetext={valueLabel}
            onPress={() => {
              // iOS would focus the previous input again when the sheet closes.
              Keyboard.dismiss();
              setIsActive(true);
            }}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Picker<Value | ''>
            aria-label={label}
            accessibilityLabel={label}
            prompt={label}
            selectedValue={value ?? ''}
            onValueChange={selected => selected && onChange(selected)}
            onFocus={() => setIsActive(true)}
            onBlur={() => setIsActive(false)}
            style={styles.picker}
          >
            {value ? null : <Picker.Item value="" label={t('common.choose')} enabled={false} />}
            {options.map(option => (
              <Picker.Item key={option.value} value={option.value} label={option.label} />
            ))}
          </Picker>
        )}
      </ControlFrame>
      {usesSheet && isActive && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsActive(false)}
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  valueText: { flex: 1 },
  picker: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
});
