import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ControlFrame, FormField } from '../../components/FormField';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { getCountryName } from '../../services/accounts/countries';
import { SIZE, SPACING, useTheme } from '../../theme/theme';
import { CountryPicker } from './CountryPicker';
import type { RequestFormProps } from './requestForm';

export function CountryField({ control }: RequestFormProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name: 'country' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('accreditation.country.label');
  const valueLabel = field.value ? getCountryName(field.value, i18n.language) : t('common.choose');

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function selectCountry(code: string): void {
    setIsPickerOpen(false);
    field.onChange(code);
  }

  return (
    <FormField label={label} error={fieldState.error && t('accreditation.country.required')}>
      <Touchable aria-label={`${label}: ${valueLabel}`} onPress={openPicker}>
        <ControlFrame hasError={fieldState.invalid} style={styles.frame}>
          <AppText tone={field.value ? 'primary' : 'secondary'} style={styles.value}>
            {valueLabel}
          </AppText>
          <Icon glyph={ChevronDown} color={colors.text.secondary} />
        </ControlFrame>
      </Touchable>
      {isPickerOpen && (
        <CountryPicker
          selectedCode={field.value}
          onSelect={selectCountry}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: SIZE.touchTarget + 2, paddingHorizontal: SPACING.md },
  value: { flex: 1 },
});
