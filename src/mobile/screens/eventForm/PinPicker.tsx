import type { Coordinates } from '@reliefmark/domain';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CrosshairMap } from '../../components/map/CrosshairMap';
import { Screen } from '../../components/Screen';
import { MAX_BAR_TEXT_SCALE } from '../../components/ScreenHeader';
import { TextButton } from '../../components/TextButton';
import { useFormatter } from '../../hooks/useFormatter';
import { useRuntime } from '../../hooks/useRuntime';
import { createManualLocation, type EventLocation } from '../../services/records/placement';
import { SPACING } from '../../theme/theme';
import { CoordinateSheet } from './CoordinateSheet';

interface PinPickerProps {
  location: EventLocation | null;
  onConfirm(location: EventLocation): void;
}

/** Replaces the form while the user drags the map under the crosshair. */
export function PinPicker({ location, onConfirm }: PinPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormatter();
  const [center, setCenter] = useState<Coordinates | null>(location);
  const hasMap = useRuntime().adapters.MapRenderer !== null;
  const [isSheetOpen, setIsSheetOpen] = useState(!hasMap);
  const selection = center && createManualLocation(center, location);

  return (
    <Screen
      title={t('eventForm.picker.title')}
      subtitle={hasMap ? t('eventForm.picker.hint') : undefined}
      leading="back"
      isScrollable={false}
      footer={
        <>
          <View style={styles.coordinateRow}>
            <AppText variant="secondary" weight="medium" maxScale={MAX_BAR_TEXT_SCALE}>
              {selection && formatCoordinates(selection)}
            </AppText>
            <TextButton
              icon={Keyboard}
              label={t('eventForm.coordinates.title')}
              onPress={() => setIsSheetOpen(true)}
            />
          </View>
          <Button
            label={t('eventForm.location.confirmPin')}
            disabled={!selection}
            onPress={() => selection && onConfirm(selection)}
          />
        </>
      }
    >
      <CrosshairMap initialCenter={location} onCenterChange={setCenter} />
      {isSheetOpen && (
        <CoordinateSheet
          center={center}
          onSubmit={coordinates => onConfirm(createManualLocation(coordinates))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  coordinateRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
