import type { EventStatus, EventType } from '@reliefmark/domain';
import Activity from 'lucide-react-native/icons/activity';
import Building from 'lucide-react-native/icons/building-2';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flame from 'lucide-react-native/icons/flame';
import Mountain from 'lucide-react-native/icons/mountain';
import Siren from 'lucide-react-native/icons/siren';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { IconGlyph } from '../Icon';

export const EVENT_TYPE_ICONS: Record<EventType, IconGlyph> = {
  flood: Waves,
  landslide: Mountain,
  fire: Flame,
  storm: CloudLightning,
  earthquake: Activity,
  structural_collapse: Building,
  other: Ellipsis,
};

export const EVENT_STATUS_ICONS: Record<EventStatus, IconGlyph> = {
  open: CircleAlert,
  in_response: Siren,
  closed: CircleCheck,
};
