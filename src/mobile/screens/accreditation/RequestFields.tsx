import {
  BODY_TYPES,
  MAX_BODY_NAME_LENGTH,
  MAX_JUSTIFICATION_LENGTH,
  MAX_REGION_LENGTH,
} from '@reliefmark/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ControlledTextField } from '../../components/ControlledTextField';
import { EMAIL_INPUT_PROPS } from '../../components/emailInputProps';
import { PickerField } from '../../components/PickerField';
import { CountryField } from './CountryField';
import { DomainsField } from './DomainsField';
import type { RequestFormProps } from './requestForm';

export function RequestFields({ control }: RequestFormProps): ReactNode {
  const { t } = useTranslation();
  const bodyType = useController({ control, name: 'type' });
  return (
    <>
      <Card title={t('accreditation.section.organisation')}>
        <ControlledTextField
          control={control}
          name="name"
          label={t('accreditation.name.label')}
          invalidMessage={t('accreditation.name.required')}
          characterLimit={MAX_BODY_NAME_LENGTH}
          autoCapitalize="words"
          textContentType="organizationName"
        />
        <PickerField
          label={t('accreditation.type.label')}
          value={bodyType.field.value}
          options={BODY_TYPES.map(value => ({
            value,
            label: t(`accreditation.bodyType.${value}`),
          }))}
          error={bodyType.fieldState.error && t('accreditation.type.required')}
          onChange={bodyType.field.onChange}
        />
        <CountryField control={control} />
        <ControlledTextField
          control={control}
          name="region"
          label={t('accreditation.region.label')}
          hint={t('accreditation.region.hint')}
          invalidMessage={t('accreditation.region.required')}
          characterLimit={MAX_REGION_LENGTH}
          autoCapitalize="words"
        />
      </Card>
      <Card title={t('accreditation.section.access')}>
        <ControlledTextField
          {...EMAIL_INPUT_PROPS}
          control={control}
          name="contactEmail"
          label={t('accreditation.contactEmail.label')}
          hint={t('accreditation.contactEmail.hint')}
          invalidMessage={t('signIn.email.invalid')}
          autoComplete="email"
        />
        <DomainsField control={control} />
      </Card>
      <Card title={t('accreditation.section.review')}>
        <ControlledTextField
          multiline
          control={control}
          name="justification"
          label={t('accreditation.justification.label')}
          hint={t('accreditation.justification.hint')}
          invalidMessage={t('accreditation.justification.required')}
          characterLimit={MAX_JUSTIFICATION_LENGTH}
        />
      </Card>
    </>
  );
}
