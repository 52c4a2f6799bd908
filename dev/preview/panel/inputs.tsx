import type { ReactNode } from 'react';

interface InputProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function Toggle({ label, value, onChange }: InputProps<boolean>): ReactNode {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

export function Select<Value extends string>({
  label,
  value,
  onChange,
  options,
}: InputProps<Value> & { options: Record<Value, string> }): ReactNode {
  return (
    <label className="row">
      {label}
      <select value={value} onChange={event => onChange(event.target.value as Value)}>
        {Object.entries<string>(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

/** Reports only values from `min` to `max`, so that half-typed text changes nothing. */
export function NumberInput({
  label,
  value,
  onChange,
  ...range
}: InputProps<number> & { min: number; max: number }): ReactNode {
  return (
    <label className="stacked">
      {label}
      <input
        type="number"
        required
        step="any"
        {...range}
        defaultValue={value}
        onChange={({ target }) => target.validity.valid && onChange(target.valueAsNumber)}
      />
    </label>
  );
}
