import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconGlyph } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useNotificationSetup } from '../hooks/useNotificationSetup';
import { useAccount } from '../hooks/useSession';
import { EventListScreen } from '../screens/eventList/EventListScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SummaryScreen } from '../screens/summary/SummaryScreen';
import { TeamScreen } from '../screens/team/TeamScreen';
import { createThemedStyles, SIZE, SPACING, useTheme } from '../theme/theme';
import type { TabRoutes } from './routes';

/** Five labels must fit side by side at a width of 320. */
const MAX_LABEL_SCALE = 1.15;

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS: Record<keyof TabRoutes, IconGlyph> = {
  Map: MapIcon,
  Events: List,
  Summary: ChartColumn,
  Team: Users,
  Review: ShieldCheck,
  Settings,
};

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const isSelected = index === state.index;
          const color = isSelected ? colors.text.link : colors.text.secondary;
          function selectTab(): void {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(name);
          }
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={selectTab}
              style={styles.tab}
            >
              <Icon glyph={TAB_ICONS[name]} color={color} size={24} />
              <AppText
                variant="caption"
                weight={isSelected ? 'bold' : 'medium'}
                color={color}
                maxScale={MAX_LABEL_SCALE}
                numberOfLines={1}
              >
                {t(`tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactNode {
  const { role } = useAccount().user;
  useNotificationSetup(role !== 'platform_admin');
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {role === 'platform_admin' ? (
        <Tab.Screen name="Review" component={ReviewScreen} />
      ) : (
        <>
          <Tab.Screen name="Map" component={MapScreen} />
          <Tab.Screen name="Events" component={EventListScreen} />
          <Tab.Screen name="Summary" component={SummaryScreen} />
        </>
      )}
      {role === 'body_admin' && <Tab.Screen name="Team" component={TeamScreen} />}
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  tabs: { width: '100%', maxWidth: SIZE.maxContentWidth, flexDirection: 'row' },
  tab: { flex: 1, minHeight: 64, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
}));
