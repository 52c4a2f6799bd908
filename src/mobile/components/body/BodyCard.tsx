import type { AccreditationRequest, Body } from '@reliefmark/domain';
import AtSign from 'lucide-react-native/icons/at-sign';
import Mail from 'lucide-react-native/icons/mail';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/theme';
import { Card } from '../Card';
import { DetailRow } from '../DetailRow';
import { BodyHeading } from './BodyHeading';

interface BodyCardProps extends PropsWithChildren {
  body: AccreditationRequest & Pick<Body, 'status'>;
}

export function BodyCard({ body, children }: BodyCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <BodyHeading body={body} />
      <DetailRow
        icon={Mail}
        label={t('accreditation.contactEmail.label')}
        value={body.contactEmail}
      />
      <DetailRow
        icon={AtSign}
        label={t('accreditation.domains.label')}
        value={body.allowedDomains.join('\n')}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm, paddingTop: SPACING.xs } });
