import { MAX_ALLOWED_DOMAINS } from '@reliefmark/domain';
import AtSign from 'lucide-react-native/icons/at-sign';
import { type ReactNode, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ControlledTextField } from '../../components/ControlledTextField';
import { EMAIL_INPUT_PROPS } from '../../components/emailInputProps';
import { Pill } from '../../components/Pill';
import { PillRow } from '../../components/PillRow';
import { parseDomainList } from '../../services/accounts/domainList';
import { useTheme } from '../../theme/theme';
import type { RequestFormProps } from './requestForm';

/** One text for all domains, with a pill for each that shows how it will be stored. */
export function DomainsField({ control }: RequestFormProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const text = useWatch({ control, name: 'allowedDomains' });
  const entries = useMemo(() => parseDomainList(text), [text]);
  const validEntries = entries.filter(({ problem }) => !problem).slice(0, MAX_ALLOWED_DOMAINS);

  function describeProblem(): string {
    if (entries.length > MAX_ALLOWED_DOMAINS) {
      return t('accreditation.domains.tooMany', { limit: MAX_ALLOWED_DOMAINS });
    }
    const entry = entries.find(({ problem }) => problem);
    return entry?.problem
      ? t(`accreditation.domains.problem.${entry.problem}`, { domain: entry.domain })
      : t('accreditation.domains.required');
  }

  return (
    <View>
      <ControlledTextField
        {...EMAIL_INPUT_PROPS}
        multiline
        control={control}
        name="allowedDomains"
        label={t('accreditation.domains.label')}
        annotation={`${entries.length}/${MAX_ALLOWED_DOMAINS}`}
        hint={t('accreditation.domains.hint')}
        invalidMessage={describeProblem()}
        autoComplete="off"
      />
      {validEntries.length > 0 && (
        <PillRow>
          {validEntries.map(({ domain }) => (
            <Pill key={domain} icon={AtSign} label={domain} colors={colors.primarySoft} />
          ))}
        </PillRow>
      )}
    </View>
  );
}
