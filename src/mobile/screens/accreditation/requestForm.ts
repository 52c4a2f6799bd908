import { type AccreditationRequest, accreditationRequestSchema } from '@reliefmark/domain';
import type { Control } from 'react-hook-form';
import * as z from 'zod';
import { parseDomainList } from '../../services/accounts/domainList';

const { type, allowedDomains } = accreditationRequestSchema.shape;

/** The request's rules, applied to a type that starts unset and to domains typed as one text. */
export const requestFormSchema = accreditationRequestSchema.extend({
  type: type.nullable().pipe(type),
  allowedDomains: z
    .string()
    .transform((text): unknown[] => parseDomainList(text).map(({ domain }) => domain))
    .pipe(allowedDomains),
});

type RequestFormValues = z.input<typeof requestFormSchema>;

export interface RequestFormProps {
  control: Control<RequestFormValues, unknown, AccreditationRequest>;
}

export const EMPTY_REQUEST_FORM: RequestFormValues = {
  name: '',
  type: null,
  country: '',
  region: '',
  contactEmail: '',
  allowedDomains: '',
  justification: '',
};
