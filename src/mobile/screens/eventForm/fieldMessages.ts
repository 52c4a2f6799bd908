import {
  MAX_ACTION_TEXT_LENGTH,
  MAX_ADDRESS_LENGTH,
  MAX_HOMELESS_COUNT,
  MAX_NOTES_LENGTH,
  MAX_TYPE_OTHER_LENGTH,
} from '@reliefmark/domain';
import type { TFunction } from 'i18next';
import type { FieldErrors } from 'react-hook-form';
import type { EventFormValues } from '../../services/records/eventFormValues';

export const TEXT_LIMITS = {
  typeOther: MAX_TYPE_OTHER_LENGTH,
  address: MAX_ADDRESS_LENGTH,
  notes: MAX_NOTES_LENGTH,
  firstActionText: MAX_ACTION_TEXT_LENGTH,
};

const CHOICE_FIELDS = ['location', 'type', 'accessCondition', 'occupancyType', 'severity'] as const;
const TYPED_FIELDS = ['typeOther', 'address', 'homelessCount', 'notes', 'firstActionText'] as const;

/** The message under a typed field. A choice that is not made yet appears only beside Save. */
export function getFieldError(
  errors: FieldErrors<EventFormValues>,
  name: (typeof TYPED_FIELDS)[number],
  t: TFunction,
): string | undefined {
  const error = errors[name];
  if (!error) return undefined;
  if (name === 'homelessCount')
    return t('eventForm.error.homelessCount', { max: MAX_HOMELESS_COUNT });
  return error.type === 'too_big'
    ? t('common.error.tooLong', { limit: TEXT_LIMITS[name] })
    : t('eventForm.error.typeOther');
}

/** Names the fields that keep Save disabled. */
export function getSaveHint(errors: FieldErrors<EventFormValues>, t: TFunction): string {
  const [missing, invalid] = [CHOICE_FIELDS, TYPED_FIELDS].map(names =>
    names
      .filter(name => errors[name])
      .map(name => t(`eventForm.fieldName.${name}`))
      .join(', '),
  );
  return [
    missing && t('eventForm.saveHint.missing', { fields: missing }),
    invalid && t('eventForm.saveHint.invalid', { fields: invalid }),
  ]
    .join(' ')
    .trim();
}
