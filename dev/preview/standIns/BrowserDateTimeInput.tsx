import { lightFormat } from 'date-fns/lightFormat';
import type { ReactNode } from 'react';
import type { DateTimeInputProps } from '../../../src/mobile/platform/adapters';

const INPUT_FORMAT = "yyyy-MM-dd'T'HH:mm";

export function BrowserDateTimeInput({
  label,
  value,
  maximumDate,
  appearance,
  onChange,
}: DateTimeInputProps): ReactNode {
  return (
    <input
      type="datetime-local"
      aria-label={label}
      value={lightFormat(value, INPUT_FORMAT)}
      max={lightFormat(maximumDate, INPUT_FORMAT)}
      onChange={event => event.target.value && onChange(new Date(event.target.value))}
      style={{
        flex: 1,
        minWidth: 0,
        height: 48,
        padding: '0 12px',
        border: 0,
        borderRadius: 12,
        background: 'none',
        font: '16px -apple-system, "Segoe UI", Roboto, sans-serif',
        color: appearance.textColor,
        colorScheme: appearance.colorScheme,
      }}
    />
  );
}
