import { useNavigation } from '@react-navigation/native';
import type { ReviewedBody } from '@reliefmark/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BodyHeading } from '../../components/body/BodyHeading';
import { RowCard } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING, useTheme } from '../../theme/theme';

export const BodyListItem = memo(function BodyListItem({
  body,
}: {
  body: ReviewedBody;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTimeAgo } = useFormatter();
  const navigation = useNavigation();
  return (
    <View style={styles.item}>
      <RowCard>
        <BodyHeading body={body} onPress={() => navigation.navigate('BodyReview', { body })}>
          {body.warnings.length > 0 && (
            <Pill
              icon={TriangleAlert}
              label={t('review.warningCount', { count: body.warnings.length })}
              colors={colors.banner.warning}
            />
          )}
          <AppText variant="caption" tone="secondary">
            {formatTimeAgo(body.reviewedAt ?? body.createdAt)}
          </AppText>
        </BodyHeading>
      </RowCard>
    </View>
  );
});

const styles = StyleSheet.create({ item: { paddingBottom: SPACING.md } });
