import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapController } from '../../services/map/mapController';
import { SPACING } from '../../theme/theme';
import { ZoomButtons } from './MapButtons';
import { ScaleBar } from './ScaleBar';

/** The height at a map's bottom edge that the logo and the attribution take. */
export const ATTRIBUTION_HEIGHT = 34;

/** The scale bar and the zoom buttons along a map's bottom edge. `children` are further buttons. */
export function MapToolbar({
  controller,
  children,
}: PropsWithChildren<{ controller: MapController }>): ReactNode {
  return (
    <View style={styles.toolbar}>
      <View style={styles.scale}>
        <ScaleBar controller={controller} />
      </View>
      <View style={styles.buttons}>
        <ZoomButtons controller={controller} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  scale: { flexShrink: 1, marginBottom: ATTRIBUTION_HEIGHT, pointerEvents: 'none' },
  buttons: { gap: SPACING.sm, marginBottom: SPACING.md },
});
