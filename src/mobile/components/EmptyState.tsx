import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING, useTheme } from '../theme/theme';
import { AppText } from './AppText';
import type { IconGlyph } from './Icon';
import { IconCircle } from './IconCircle';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconGlyph;
  title: string;
  hint?: string;
}

/** For empty, error and offline states. `children` are the buttons for the next step. */
export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} size={72} />
      <AppText variant="section" style={styles.text}>
        {title}
      </AppText>
      {hint ? (
        <AppText variant="secondary" tone="secondary" style={styles.text}>
          {hint}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

export function LoadingState({ label }: { label?: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="status" style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.text.link} />
      <AppText variant="secondary" tone="secondary" style={styles.text}>
        {label ?? t('common.loading')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxxl,
  },
  text: { maxWidth: '100%', width: 420, textAlign: 'center' },
  actions: { maxWidth: '100%', width: 320, gap: SPACING.sm, marginTop: SPACING.sm },
});
