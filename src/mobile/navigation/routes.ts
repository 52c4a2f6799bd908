import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Coordinates, ReviewedBody } from '@reliefmark/domain';

export type TabRoutes = {
  /** `focusEventId` brings that event's pin into view. */
  Map: { focusEventId?: string } | undefined;
  Events: undefined;
  Summary: undefined;
  Team: undefined;
  Review: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  AccreditationRequest: undefined;
  Onboarding: undefined;
  Reauthentication: undefined;
  StorageFailure: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `eventId` edits an event; `coordinates` starts a new one with a pin placed by hand. */
  EventForm: { eventId?: string; coordinates?: Coordinates } | undefined;
  EventDetail: { eventId: string };
  AddAction: { eventId: string };
  SyncQueue: undefined;
  OfflineMaps: undefined;
  MapArea: { purpose: 'download' | 'body_region' };
  Invitation: undefined;
  BodyReview: { body: ReviewedBody };
  Passkeys: undefined;
  Notifications: undefined;
  Diagnostics: undefined;
  Credits: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's documented hook
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackRoutes {}
  }
}
