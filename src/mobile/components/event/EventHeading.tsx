import type { EventRecord } from '@reliefmark/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { createThemedStyles, SPACING, useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { IconCircle } from '../IconCircle';
import { Pill } from '../Pill';
import { EVENT_STATUS_ICONS, EVENT_TYPE_ICONS } from './eventIcons';

/** The type's glyph on the status colour, as on the event's pin. */
export function EventAvatar({ event }: { event: Pick<EventRecord, 'type' | 'status'> }): ReactNode {
  return (
    <IconCircle
      icon={EVENT_TYPE_ICONS[event.type]}
      colors={useTheme().colors.status[event.status]}
    />
  );
}

export function EventAddress({
  address,
  numberOfLines,
}: Pick<EventRecord, 'address'> & { numberOfLines?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText
      variant="secondary"
      tone={address ? 'secondary' : 'warning'}
      numberOfLines={numberOfLines}
    >
      {address ?? t('event.addAddressLater')}
    </AppText>
  );
}

/** The top of the pin preview and of Event Detail: type, address and status. */
export function EventHeading({ event }: { event: EventRecord }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatEventType } = useFormatter();
  return (
    <View style={styles.heading}>
      <EventAvatar event={event} />
      <View style={styles.text}>
        <AppText role="heading" aria-level={2} variant="section">
          {formatEventType(event)}
        </AppText>
        <EventAddress address={event.address} />
      </View>
      <Pill
        label={t(`event.status.${event.status}`)}
        icon={EVENT_STATUS_ICONS[event.status]}
        colors={colors.status[event.status]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ textScale }) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120 * textScale },
}));
