import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRuntime } from '../../hooks/useRuntime';
import { SPACING } from '../../theme/theme';
import { useDiagnostics } from './useDiagnostics';

export function DiagnosticsScreen(): ReactNode {
  const { t } = useTranslation();
  const { fileSharer } = useRuntime().adapters;
  const rows = useDiagnostics();
  const share = useAsyncAction(() =>
    fileSharer.shareText(rows.map(row => row.join(': ')).join('\n')),
  );
  return (
    <Screen
      title={t('settings.diagnostics.title')}
      leading="back"
      footer={
        <Button
          variant="outline"
          icon={Share}
          label={t('settings.diagnostics.share')}
          onPress={share.run}
        />
      }
    >
      <RowCard>
        {rows.map(([label, value]) => (
          <View key={label} accessible style={styles.row}>
            <AppText variant="secondary" tone="secondary" style={styles.text}>
              {label}
            </AppText>
            <AppText variant="secondary" weight="bold" style={styles.text}>
              {value}
            </AppText>
          </View>
        ))}
      </RowCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { maxWidth: '100%' },
});
