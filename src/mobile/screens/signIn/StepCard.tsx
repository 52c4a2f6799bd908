import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SPACING } from '../../theme/theme';

interface StepCardProps extends PropsWithChildren {
  title: string;
  description: string;
  /** The account that the step applies to. */
  email?: string;
}

/** One step of sign-in or onboarding. */
export function StepCard({ title, description, email, children }: StepCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" aria-level={2} variant="title" maxScale={1.5}>
          {title}
        </AppText>
        <AppText variant="secondary" tone="secondary">
          {description}
        </AppText>
        {email ? (
          <AppText weight="bold" maxScale={1.5}>
            {email}
          </AppText>
        ) : null}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xl },
  heading: { gap: SPACING.xs },
});
