import Earth from 'lucide-react-native/icons/earth';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Flag from 'lucide-react-native/icons/flag';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import Shapes from 'lucide-react-native/icons/shapes';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { RowCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTheme } from '../../theme/theme';

const SOURCES = [
  {
    key: 'openStreetMap',
    name: 'OpenStreetMap',
    icon: Signpost,
    url: 'https://www.openstreetmap.org/copyright',
  },
  { key: 'mapbox', name: 'Mapbox', icon: MapIcon, url: 'https://www.mapbox.com/about/maps' },
  { key: 'geoNames', name: 'GeoNames', icon: Earth, url: 'https://www.geonames.org' },
  { key: 'openAddresses', name: 'OpenAddresses', icon: House, url: 'https://openaddresses.io' },
  { key: 'cldr', name: 'Unicode CLDR', icon: Flag, url: 'https://cldr.unicode.org' },
  { key: 'lucide', name: 'Lucide', icon: Shapes, url: 'https://lucide.dev/license' },
] as const;

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openLink = useAsyncAction((url: string) => Linking.openURL(url));
  return (
    <Screen title={t('settings.credits.title')} leading="back">
      <RowCard>
        {SOURCES.map(({ key, name, icon, url }) => (
          <ListRow
            key={key}
            role="link"
            icon={icon}
            title={name}
            subtitle={t(`settings.credits.source.${key}`)}
            trailing={<Icon glyph={ExternalLink} color={colors.text.secondary} />}
            onPress={() => openLink.run(url)}
          />
        ))}
      </RowCard>
    </Screen>
  );
}
