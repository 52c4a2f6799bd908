import type { ReactNode } from 'react';
import { ModalSheet, type ModalSheetProps } from './ModalSheet';
import { type Option, OptionList } from './OptionList';

interface OptionSheetProps<Value> extends Omit<ModalSheetProps, 'footer'> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

/** A sheet of radio rows that closes when one is chosen. */
export function OptionSheet<Value extends string | number>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <ModalSheet title={title} onClose={onClose}>
      <OptionList
        label={title}
        options={options}
        selectedValues={value === null ? [] : [value]}
        onPress={selected => {
          onClose();
          onChange(selected);
        }}
      />
    </ModalSheet>
  );
}
