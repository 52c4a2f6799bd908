import { countCodePoints } from '@reliefmark/domain';
import type { ComponentProps, ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from './TextField';

type ManagedProp = 'ref' | 'value' | 'error' | 'onChangeText' | 'onBlur';

interface ControlledTextFieldProps<Values extends FieldValues, Output> extends Omit<
  ComponentProps<typeof TextField>,
  ManagedProp
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Shown when the form's schema rejects a value that is within `characterLimit`. */
  invalidMessage: string;
}

/** A `TextField` that is bound to a field of a React Hook Form. */
export function ControlledTextField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  ...fieldProps
}: ControlledTextFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { characterLimit: limit = Infinity } = fieldProps;
  const message =
    countCodePoints(field.value) > limit ? t('common.error.tooLong', { limit }) : invalidMessage;
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      error={fieldState.invalid ? message : undefined}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}
