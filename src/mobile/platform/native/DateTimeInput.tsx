import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { SIZE, SPACING } from '../../theme/theme';
import type { DateTimeInputProps } from '../adapters';

/** Android has no combined picker, so the date dialog is followed by the time dialog. */
function AndroidDateTimeInput(props: DateTimeInputProps): ReactNode {
  const { label, value, displayValue, maximumDate, appearance, onChange } = props;

  function openTimeDialog(_event: unknown, date: Date): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      is24Hour: true,
      onValueChange: (_timeEvent, dateTime) => onChange(dateTime),
    });
  }

  function openDateDialog(): void {
    DateTimePickerAndroid.open({ mode: 'date', value, maximumDate, onValueChange: openTimeDialog });
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={displayValue}
      onPress={openDateDialog}
      style={({ pressed }) => [styles.control, pressed && styles.pressed]}
    >
      <Text style={[styles.value, { color: appearance.textColor }]}>{displayValue}</Text>
    </Pressable>
  );
}

function IosDateTimeInput(props: DateTimeInputProps): ReactNode {
  const { label, value, maximumDate, locale, appearance, onChange } = props;
  return (
    <View style={styles.control}>
      <DateTimePicker
        accessibilityLabel={label}
        mode="datetime"
        display="compact"
        value={value}
        maximumDate={maximumDate}
        locale={locale}
        themeVariant={appearance.colorScheme}
        onValueChange={(_event, dateTime) => onChange(dateTime)}
      />
    </View>
  );
}

export const DateTimeInput = Platform.OS === 'android' ? AndroidDateTimeInput : IosDateTimeInput;

const styles = StyleSheet.create({
  control: {
    flex: 1,
    minHeight: SIZE.touchTarget,
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
  pressed: { opacity: 0.6 },
  value: { fontSize: 16 },
});
