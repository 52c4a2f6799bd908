import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';
import { LoadingState } from '../components/EmptyState';
import { ServerDataProvider } from '../components/ServerDataProvider';
import { useAccount } from '../hooks/useSession';
import { AccreditationRequestScreen } from '../screens/accreditation/AccreditationRequestScreen';
import { AddActionScreen } from '../screens/addAction/AddActionScreen';
import { EventDetailScreen } from '../screens/eventDetail/EventDetailScreen';
import { EventFormScreen } from '../screens/eventForm/EventFormScreen';
import { MapAreaScreen } from '../screens/offlineMaps/MapAreaScreen';
import { OfflineMapsScreen } from '../screens/offlineMaps/OfflineMapsScreen';
import { PasskeysScreen } from '../screens/passkeys/PasskeysScreen';
import { BodyReviewScreen } from '../screens/review/BodyReviewScreen';
import { CreditsScreen } from '../screens/settings/CreditsScreen';
import { DiagnosticsScreen } from '../screens/settings/DiagnosticsScreen';
import { NotificationsScreen } from '../screens/settings/NotificationsScreen';
import { OnboardingScreen } from '../screens/signIn/OnboardingScreen';
import { ReauthenticationScreen } from '../screens/signIn/ReauthenticationScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { StorageFailureScreen } from '../screens/storageFailure/StorageFailureScreen';
import { SyncQueueScreen } from '../screens/syncQueue/SyncQueueScreen';
import { InvitationScreen } from '../screens/team/InvitationScreen';
import type { SessionState } from '../services/sessionManager';
import { useTheme } from '../theme/theme';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();
const SCREEN_OPTIONS = { headerShown: false };

function SignedOutStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="AccreditationRequest" component={AccreditationRequestScreen} />
    </Stack.Navigator>
  );
}

function StorageFailureStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="StorageFailure" component={StorageFailureScreen} />
    </Stack.Navigator>
  );
}

function SignedInStack(): ReactNode {
  const { body, isOnboarding } = useAccount();
  return (
    <ServerDataProvider>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {isOnboarding ? (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        ) : (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        )}
        {body ? (
          <>
            <Stack.Screen name="EventForm" component={EventFormScreen} />
            <Stack.Screen name="EventDetail" component={EventDetailScreen} />
            <Stack.Screen name="AddAction" component={AddActionScreen} />
            <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />
            <Stack.Screen name="OfflineMaps" component={OfflineMapsScreen} />
            <Stack.Screen name="MapArea" component={MapAreaScreen} />
            <Stack.Screen name="Invitation" component={InvitationScreen} />
            <Stack.Screen name="Notifications" component={NotificationsScreen} />
          </>
        ) : (
          <Stack.Screen name="BodyReview" component={BodyReviewScreen} />
        )}
        <Stack.Screen name="Reauthentication" component={ReauthenticationScreen} />
        <Stack.Screen name="Passkeys" component={PasskeysScreen} />
        <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
      </Stack.Navigator>
    </ServerDataProvider>
  );
}

const COMPONENT_BY_PHASE = {
  starting: LoadingState,
  signed_out: SignedOutStack,
  storage_failed: StorageFailureStack,
  member: SignedInStack,
  platform_admin: SignedInStack,
};

export function RootNavigator({ phase }: Pick<SessionState, 'phase'>): ReactNode {
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo(() => {
    const base = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [colors, colorScheme]);
  const PhaseComponent = COMPONENT_BY_PHASE[phase];
  return (
    <NavigationContainer key={phase} theme={navigationTheme} documentTitle={{ enabled: false }}>
      <PhaseComponent />
    </NavigationContainer>
  );
}
