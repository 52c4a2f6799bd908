import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MapController } from '../../services/map/mapController';
import { createThemedStyles, RADIUS, SHADOW, useTheme } from '../../theme/theme';
import { Divider } from '../Card';
import { IconButton } from '../IconButton';

export function MapButton({
  color,
  ...buttonProps
}: Omit<ComponentProps<typeof IconButton>, 'style'>): ReactNode {
  const { colors } = useTheme();
  return (
    <IconButton {...buttonProps} color={color ?? colors.text.label} style={useStyles().surface} />
  );
}

/** A pinch is hard in gloves, and with one hand. */
export function ZoomButtons({ controller }: { controller: MapController }): ReactNode {
  const { t } = useTranslation();
  const color = useTheme().colors.text.label;
  return (
    <View style={useStyles().surface}>
      <IconButton
        icon={Plus}
        label={t('map.zoomIn')}
        color={color}
        onPress={() => controller.changeZoom(1)}
      />
      <Divider />
      <IconButton
        icon={Minus}
        label={t('map.zoomOut')}
        color={color}
        onPress={() => controller.changeZoom(-1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: { borderRadius: RADIUS.full, backgroundColor: colors.card, boxShadow: SHADOW.floating },
}));
