import { type EventStatus, type EventType, getDistanceM } from '@reliefmark/domain';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button, ButtonRow } from '../../components/Button';
import { Divider } from '../../components/Card';
import { Icon, type IconGlyph } from '../../components/Icon';
import { MiniMap } from '../../components/map/MiniMap';
import { TextButton } from '../../components/TextButton';
import { useFormatter } from '../../hooks/useFormatter';
import { useTextContext } from '../../hooks/useTextContext';
import {
  createGpsLocation,
  type EventLocation,
  isFixAccurate,
  isLocationOff,
  shouldOfferFix,
} from '../../services/records/placement';
import { describeLocation } from '../../services/records/recordText';
import { createThemedStyles, RADIUS, SHADOW, SPACING, useTheme } from '../../theme/theme';
import { useFreshFix } from './useFreshFix';
import type { Placement } from './usePlacement';

const MAP_HEIGHT = 96;

interface LocationRowProps {
  icon: IconGlyph;
  text: string;
  actionLabel: string;
  onPress(): void;
}

function LocationRow({ icon, text, actionLabel, onPress }: LocationRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Icon
        glyph={icon}
        color={icon === LocateFixed ? colors.text.success : colors.text.secondary}
        size={18}
      />
      <AppText variant="secondary" style={styles.rowText}>
        {text}
      </AppText>
      <TextButton label={actionLabel} onPress={onPress} />
    </View>
  );
}

interface PinCardProps extends PropsWithChildren {
  location: EventLocation;
  type: EventType | null;
  status: EventStatus;
  onMove(): void;
}

export function PinCard({ location, type, status, onMove, children }: PinCardProps): ReactNode {
  const styles = useStyles();
  const textContext = useTextContext();
  return (
    <View style={styles.card}>
      <MiniMap coordinates={location} type={type} status={status} height={MAP_HEIGHT} />
      <LocationRow
        icon={location.locationSource === 'gps' ? LocateFixed : MapPin}
        text={describeLocation(location, textContext)}
        actionLabel={textContext.t('eventForm.location.movePin')}
        onPress={onMove}
      />
      {children ? <Divider /> : null}
      {children}
    </View>
  );
}

interface NewLocationCardProps {
  location: EventLocation | null;
  type: EventType | null;
  placement: Placement;
  /** Defers the crosshair, which would otherwise replace the form in the middle of a word. */
  isTyping: boolean;
  onPlace(location: EventLocation): void;
}

/** A new event's pin. This is the only part of the form that renders for each GPS fix. */
export function NewLocationCard({
  location,
  type,
  placement,
  isTyping,
  onPlace,
}: NewLocationCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDistance } = useFormatter();
  const { fix, permission } = useFreshFix();
  const { phase, openCrosshair } = placement;
  const isWaiting = phase === 'waiting';
  const accuracy = fix && formatDistance(fix.accuracyM);

  function acceptFix(): void {
    if (fix) onPlace(createGpsLocation(fix));
  }

  useEffect(() => {
    if (isWaiting && fix && isFixAccurate(fix)) acceptFix();
    else if (phase === 'timed_out' && !fix && !isTyping) openCrosshair();
  });

  const distanceM = location && fix ? getDistanceM(location, fix) : 0;
  const fixOffer = fix && !isWaiting && shouldOfferFix(fix, location) && (
    <LocationRow
      icon={LocateFixed}
      text={
        distanceM > fix.accuracyM
          ? t('eventForm.location.fixNearPin', {
              accuracy,
              distance: formatDistance(distanceM),
            })
          : t('eventForm.location.fixFound', { accuracy })
      }
      actionLabel={t('eventForm.location.useFix')}
      onPress={acceptFix}
    />
  );

  if (location) {
    return (
      <PinCard location={location} type={type} status="open" onMove={openCrosshair}>
        {fixOffer}
      </PinCard>
    );
  }

  if (fix && !isFixAccurate(fix)) {
    return (
      <View style={styles.card}>
        <MiniMap coordinates={fix} type={type} status="open" height={MAP_HEIGHT} />
        <View style={styles.confirmation}>
          <Banner
            tone="warning"
            title={t('eventForm.location.inaccurate', { accuracy })}
            message={t('eventForm.location.inaccurateHint')}
          />
          <ButtonRow>
            <Button
              isFlexible
              variant="outline"
              label={t('eventForm.location.placeByHand')}
              onPress={openCrosshair}
            />
            <Button isFlexible label={t('eventForm.location.confirmPin')} onPress={acceptFix} />
          </ButtonRow>
        </View>
      </View>
    );
  }

  const failureText = isLocationOff(permission)
    ? t('eventForm.location.off')
    : t('eventForm.location.timedOut');
  return (
    <View style={styles.card}>
      <View role="status" style={styles.placeholder}>
        {isWaiting ? (
          <ActivityIndicator aria-hidden color={colors.text.link} />
        ) : (
          <Icon glyph={LocateOff} color={colors.text.secondary} />
        )}
        <AppText variant="secondary" weight="bold" tone="label" style={styles.placeholderText}>
          {isWaiting ? t('eventForm.location.waiting') : failureText}
        </AppText>
      </View>
      <LocationRow
        icon={MapPin}
        text={t('eventForm.location.noPin')}
        actionLabel={t('eventForm.location.placeByHand')}
        onPress={openCrosshair}
      />
      {fixOffer ? <Divider /> : null}
      {fixOffer}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, textScale }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: SHADOW.card,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  rowText: { flexGrow: 1, flexShrink: 1, flexBasis: 100 * textScale, paddingVertical: SPACING.xs },
  confirmation: { gap: SPACING.md, padding: SPACING.md },
  placeholder: {
    minHeight: MAP_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    backgroundColor: colors.inset,
  },
  placeholderText: { textAlign: 'center' },
}));
