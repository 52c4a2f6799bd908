import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type PathValue,
  useForm,
  useWatch,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { useStore } from 'zustand';
import { createDraftWriter } from '../services/records/draftWriter';
import type { FormSetup } from '../services/records/formSetup';
import { useDiscardConfirmation } from './useDiscardGuard';
import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';
import { useWorkspace } from './useWorkspace';

interface DraftFormOptions<Values, Output> {
  setup: FormSetup<Values>;
  schema: z.ZodType<Output, Values>;
  /** The part of `values` to store; null while the user has entered nothing. */
  getDraft(values: Values): Partial<Values> | null;
  discardTitle: string;
  /** Saves `output`, deletes the draft in the same transaction, and leaves the screen. */
  onSubmit(output: Output): Promise<void>;
  /** Handles going back, instead of leaving the screen. */
  onBack?(): void;
}

export interface DraftForm<Values extends FieldValues> {
  values: Values;
  /** Covers every field from the start, untouched ones included. */
  errors: FieldErrors<Values>;
  isValid: boolean;
  setField<Name extends keyof Values & string>(name: Name, value: Values[Name]): void;
  submitForm(): Promise<void>;
  draftStatusText: string | undefined;
  /** Asks first. Resolves to whether the user agreed. */
  discardDraft(): Promise<boolean>;
}

/** A form that stores a draft as it is typed, and asks before the user leaves it. */
export function useDraftForm<Values extends FieldValues, Output>({
  setup,
  schema,
  getDraft,
  discardTitle,
  onSubmit,
  onBack,
}: DraftFormOptions<Values, Output>): DraftForm<Values> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recorder } = useWorkspace();
  const { clock } = useRuntime().adapters;
  const { showToast } = useFeedback();
  const confirmDiscard = useDiscardConfirmation({
    title: discardTitle,
    message: t('eventForm.discard.message'),
  });
  const [writer] = useState(() => createDraftWriter(recorder, clock, setup.draftName));
  const draftStatus = useStore(writer.status);

  const { control, formState, getValues, setValue, trigger } = useForm<Values, unknown, Output>({
    defaultValues: { ...setup.initialValues, ...setup.draftValues } as DefaultValues<Values>,
    resolver: zodResolver(schema),
  });
  const values = useWatch({ control }) as Values;
  const draft = getDraft(values);

  useEffect(() => void trigger(), [trigger]);
  useEffect(() => writer.updateDraft(draft), [draft, writer]);

  const setField = useCallback<DraftForm<Values>['setField']>(
    (name, value) => {
      setValue(name as string as Path<Values>, value as PathValue<Values, Path<Values>>);
      void trigger();
    },
    [setValue, trigger],
  );

  async function submitForm(): Promise<void> {
    const parsed = schema.safeParse(getValues());
    // The screen still takes taps while it slides away after a save.
    if (parsed.success && !writer.isClosed()) await writer.close(() => onSubmit(parsed.data));
  }

  async function discardDraft(): Promise<boolean> {
    if (!(await confirmDiscard())) return false;
    // A storage failure must not keep the user on the form.
    await writer.close(() =>
      recorder
        .discardDraft(setup.draftName)
        .catch(() => showToast(t('eventForm.discard.failed'), 'error')),
    );
    return true;
  }

  usePreventRemove(Boolean(draft ?? onBack), async ({ data }) => {
    if (onBack) onBack();
    else if (writer.isClosed() || (await discardDraft())) navigation.dispatch(data.action);
  });

  return {
    values,
    errors: formState.errors,
    isValid: formState.isValid,
    setField,
    submitForm,
    draftStatusText:
      draftStatus === 'empty' ? undefined : t(`eventForm.draft.status.${draftStatus}`),
    discardDraft,
  };
}
