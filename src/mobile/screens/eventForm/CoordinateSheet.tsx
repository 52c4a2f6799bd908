import { type Coordinates, getDistanceM, parseCoordinateInput } from '@reliefmark/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ModalSheet } from '../../components/ModalSheet';
import { TextField } from '../../components/TextField';
import { useFormatter } from '../../hooks/useFormatter';

/** Beyond this distance, a missing minus sign or a swapped pair is the likely cause. */
const MAX_PLAUSIBLE_DISTANCE_M = 100_000;

interface CoordinateSheetProps {
  /** The crosshair's position. */
  center: Coordinates | null;
  onSubmit(coordinates: Coordinates): void;
  onClose(): void;
}

export function CoordinateSheet({ center, onSubmit, onClose }: CoordinateSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatCoordinates, formatDistance } = useFormatter();
  const [text, setText] = useState('');
  // Half-typed coordinates are always invalid, so the error waits for the first submission.
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { coordinates, error } = parseCoordinateInput(text);
  const distanceM = coordinates && center ? getDistanceM(center, coordinates) : 0;
  const isFar = distanceM > MAX_PLAUSIBLE_DISTANCE_M;
  const distanceText = t(isFar ? 'eventForm.coordinates.far' : 'eventForm.coordinates.near', {
    distance: formatDistance(distanceM),
  });

  function submitCoordinates(): void {
    if (coordinates) onSubmit(coordinates);
    else setIsSubmitted(true);
  }

  return (
    <ModalSheet
      title={t('eventForm.coordinates.title')}
      onClose={onClose}
      footer={<Button label={t('eventForm.coordinates.submit')} onPress={submitCoordinates} />}
    >
      <TextField
        label={t('eventForm.coordinates.label')}
        hint={t('eventForm.coordinates.examples')}
        error={isSubmitted && error ? t(`eventForm.coordinates.error.${error}`) : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitCoordinates}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        enterKeyHint="done"
      />
      {coordinates && (
        <Banner
          tone={isFar ? 'warning' : 'info'}
          icon={isFar ? undefined : MapPin}
          title={formatCoordinates(coordinates)}
          message={center ? distanceText : undefined}
        />
      )}
    </ModalSheet>
  );
}
