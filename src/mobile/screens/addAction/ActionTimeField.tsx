import { toTimestamp } from '@reliefmark/domain';
import { isValid } from 'date-fns/isValid';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ControlFrame, FormField } from '../../components/FormField';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useRuntime } from '../../hooks/useRuntime';
import { useWorkspace } from '../../hooks/useWorkspace';
import { SPACING, useTheme } from '../../theme/theme';

const SHORTCUT_AGES_MS = [15, 30, 60].map(minutes => minutes * 60_000);

interface ActionTimeFieldProps {
  /** Epoch milliseconds; null stands for the moment of saving. */
  value: number | null;
  error: string | undefined;
  onChange(value: number | null): void;
}

export function ActionTimeField({ value, error, onChange }: ActionTimeFieldProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const { DateTimeInput } = useRuntime().adapters;
  const { serverClock } = useWorkspace();
  const { formatDateTime, formatTimeAgo } = useFormatter();
  const [selectedAgeMs, setSelectedAgeMs] = useState<number>();
  const nowMs = serverClock.getTime();
  const shortcutStyle = [styles.shortcut, useIsNarrowWindow() && styles.halfWidth];
  const label = t('eventDetail.action.time');

  function selectTime(timeMs: number | null, ageMs?: number): void {
    setSelectedAgeMs(ageMs);
    onChange(timeMs);
  }

  return (
    <>
      <FormField label={label} error={error}>
        <ControlFrame hasError={Boolean(error)}>
          <DateTimeInput
            label={label}
            value={new Date(value ?? nowMs)}
            displayValue={formatDateTime(toTimestamp(value ?? nowMs))}
            maximumDate={new Date(nowMs)}
            locale={i18n.language}
            appearance={{ colorScheme, textColor: colors.text.primary }}
            onChange={date => isValid(date) && selectTime(date.getTime())}
          />
        </ControlFrame>
      </FormField>
      <View style={styles.shortcuts}>
        <Chip
          role="radio"
          label={t('eventDetail.action.now')}
          isSelected={value === null}
          style={shortcutStyle}
          onPress={() => selectTime(null)}
        />
        {SHORTCUT_AGES_MS.map(ageMs => (
          <Chip
            key={ageMs}
            style={shortcutStyle}
            role="radio"
            label={formatTimeAgo(toTimestamp(nowMs - ageMs))}
            isSelected={ageMs === selectedAgeMs}
            onPress={() => selectTime(serverClock.getTime() - ageMs, ageMs)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  halfWidth: { flexBasis: '40%' },
  shortcut: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
