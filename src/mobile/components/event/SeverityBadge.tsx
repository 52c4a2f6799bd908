import type { Severity } from '@reliefmark/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { AppText } from '../AppText';

export function SeverityBadge({ severity }: { severity: Severity }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatSeverity } = useFormatter();
  const { fill, label } = useTheme().colors.severity[severity];
  return (
    <View
      role="img"
      aria-label={`${t('event.field.severity')} ${formatSeverity(severity)}`}
      style={[styles.badge, { backgroundColor: fill }]}
    >
      <AppText variant="secondary" weight="bold" color={label}>
        {severity}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ textScale }) => ({
  badge: {
    width: 24 * textScale,
    height: 24 * textScale,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
  },
}));
