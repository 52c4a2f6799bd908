import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatter } from '../../hooks/useFormatter';
import type { MapController } from '../../services/map/mapController';
import { getMapScale } from '../../services/map/shapes';
import { createThemedStyles, RADIUS, SHADOW, SPACING } from '../../theme/theme';
import { AppText } from '../AppText';
import { MAX_BAR_TEXT_SCALE } from '../ScreenHeader';

/** Appears with the grid, and is as long as the side of one square. */
export function ScaleBar({ controller }: { controller: MapController }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { viewport, isBasemapMissing } = useStore(controller.state);
  if (!viewport || !isBasemapMissing) return null;
  const { distanceM, width } = getMapScale(viewport);
  const distance = formatDistance(distanceM);
  return (
    <View style={styles.panel}>
      <AppText variant="caption" weight="bold" tone="label" maxScale={MAX_BAR_TEXT_SCALE}>
        {t('map.grid.title')}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={t('map.grid.scale', { distance })}
        style={styles.scale}
      >
        <View style={[styles.bar, { width }]} />
        <AppText variant="caption" tone="label" maxScale={MAX_BAR_TEXT_SCALE}>
          {distance}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: SHADOW.floating,
    pointerEvents: 'none',
  },
  scale: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  bar: { height: 7, borderWidth: 2, borderTopWidth: 0, borderColor: colors.text.label },
}));
