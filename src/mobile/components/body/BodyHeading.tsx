import type { Body, BodyStatus, BodyType } from '@reliefmark/domain';
import Building from 'lucide-react-native/icons/building-2';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleX from 'lucide-react-native/icons/circle-x';
import Flame from 'lucide-react-native/icons/flame';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import Shield from 'lucide-react-native/icons/shield';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCountryName } from '../../services/accounts/countries';
import type { ColorPair, ThemeColors } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import type { IconGlyph } from '../Icon';
import { ListRow } from '../ListRow';
import { Pill } from '../Pill';
import { PillRow } from '../PillRow';

const TYPE_ICONS: Record<BodyType, IconGlyph> = {
  civil_defence: Shield,
  fire_service: Flame,
  municipality: Landmark,
  ngo: HeartHandshake,
  other: Building,
};

export const BODY_STATUS_ICONS: Record<BodyStatus, IconGlyph> = {
  pending: Hourglass,
  approved: CircleCheck,
  rejected: CircleX,
  suspended: CirclePause,
};

export function getBodyStatusColors(colors: ThemeColors, status: BodyStatus): ColorPair {
  return {
    pending: colors.status.in_response,
    approved: colors.status.closed,
    rejected: { fill: colors.text.secondary, label: colors.card },
    suspended: colors.status.open,
  }[status];
}

interface BodyHeadingProps extends PropsWithChildren {
  body: Pick<Body, 'name' | 'type' | 'country' | 'region' | 'status'>;
  onPress?(): void;
}

/** An organisation's name, type, place and status. `children` follow the status pill. */
export function BodyHeading({ body, onPress, children }: BodyHeadingProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const location = `${body.region}, ${getCountryName(body.country, i18n.language)}`;
  return (
    <ListRow
      icon={TYPE_ICONS[body.type]}
      title={body.name}
      subtitle={`${t(`accreditation.bodyType.${body.type}`)} · ${location}`}
      onPress={onPress}
    >
      <PillRow>
        <Pill
          icon={BODY_STATUS_ICONS[body.status]}
          label={t(`review.status.${body.status}`)}
          colors={getBodyStatusColors(colors, body.status)}
        />
        {children}
      </PillRow>
    </ListRow>
  );
}
