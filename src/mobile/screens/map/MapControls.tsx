import { useNavigation } from '@react-navigation/native';
import { EVENT_STATUSES } from '@reliefmark/domain';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Scan from 'lucide-react-native/icons/scan';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { MapButton, ZoomButtons } from '../../components/map/MapButtons';
import { ATTRIBUTION_HEIGHT } from '../../components/map/MapToolbar';
import { ScaleBar } from '../../components/map/ScaleBar';
import { MAX_BAR_TEXT_SCALE } from '../../components/ScreenHeader';
import { Touchable } from '../../components/Touchable';
import { useRuntime } from '../../hooks/useRuntime';
import { createThemedStyles, RADIUS, SHADOW, SIZE, SPACING, useTheme } from '../../theme/theme';
import type { HomeCamera } from './useHomeCamera';

const BOTTOM_MARGIN = ATTRIBUTION_HEIGHT - SPACING.md;
const BUTTON_PITCH = SIZE.touchTarget + SPACING.md;
const MIN_HEIGHT = BOTTOM_MARGIN + SIZE.addButton + 2 * BUTTON_PITCH;
const FULL_HEIGHT = MIN_HEIGHT + 2 * BUTTON_PITCH;

function Legend(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="group" aria-label={t('map.legend')} style={styles.legend}>
      {EVENT_STATUSES.map(status => (
        <View key={status} style={styles.legendItem}>
          <View style={[styles.swatch, { backgroundColor: colors.status[status].fill }]} />
          <AppText variant="caption" weight="medium" maxScale={MAX_BAR_TEXT_SCALE}>
            {t(`event.status.${status}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

interface MapControlsProps {
  camera: HomeCamera;
  /** Undefined while there is no event to show. */
  onShowAll: (() => void) | undefined;
}

/** Takes the height that the banners leave. Below `FULL_HEIGHT` it omits the legend and zoom. */
export function MapControls({ camera, onShowAll }: MapControlsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { adapters, stores } = useRuntime();
  const hasFix = useStore(stores.location, state => state.fix !== null);
  const [hasFullHeight, setHasFullHeight] = useState(true);
  const { controller, isFollowing, followDevice } = camera;

  return (
    <View
      style={[styles.container, adapters.MapRenderer && styles.expanded]}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && setHasFullHeight(layout.height >= FULL_HEIGHT)
      }
    >
      <View style={styles.information}>
        <ScaleBar controller={controller} />
        {adapters.MapRenderer && hasFullHeight && <Legend />}
      </View>
      <View style={styles.buttons}>
        {adapters.MapRenderer && (
          <>
            {hasFullHeight && <ZoomButtons controller={controller} />}
            {onShowAll && <MapButton icon={Scan} label={t('map.showAll')} onPress={onShowAll} />}
            {hasFix && (
              <MapButton
                icon={isFollowing ? LocateFixed : Locate}
                color={isFollowing ? colors.text.link : undefined}
                label={t('map.recenter')}
                onPress={followDevice}
              />
            )}
          </>
        )}
        <Touchable
          accessibilityHint={t('map.addHint')}
          style={styles.addButton}
          onPress={() => navigation.navigate('EventForm')}
        >
          <AppText variant="header" color={colors.primary.label} maxScale={MAX_BAR_TEXT_SCALE}>
            {t('map.add')}
          </AppText>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  expanded: { flex: 1, minHeight: MIN_HEIGHT },
  container: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: BOTTOM_MARGIN,
    pointerEvents: 'box-none',
  },
  information: {
    flex: 1,
    alignItems: 'flex-start',
    gap: SPACING.sm,
    paddingBottom: 14,
    pointerEvents: 'none',
  },
  buttons: { alignItems: 'flex-end', gap: SPACING.md, pointerEvents: 'box-none' },
  addButton: {
    height: SIZE.addButton,
    minWidth: 104,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary.fill,
    boxShadow: SHADOW.floating,
  },
  legend: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 10,
    rowGap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: SPACING.lg,
    backgroundColor: colors.card,
    boxShadow: SHADOW.floating,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 10, height: 10, borderRadius: RADIUS.full },
}));
