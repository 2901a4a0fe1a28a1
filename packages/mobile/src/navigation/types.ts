// Every route of the app and its parameters.

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Direction } from '@vaivem/shared';

export type TabRoutes = {
  Board: undefined;
  Lines: undefined;
  Incidents: undefined;
  Announcements: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  CodeEntry: { email: string; googleIdToken?: string };
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  TripDetail: { tripId: string };
  LineDetail: { lineId: string; direction?: Direction };
  StopMap: { lineId: string; direction: Direction; tripId?: string };
  /** `reportId` edits a report that is still in the outbox. */
  NewIncident:
    { lineId?: string; tripId?: string; reportId?: string } | undefined;
  IncidentDetail: { incidentId: string };
  AnnouncementDetail: { announcementId: string };
  Finance: undefined;
  InvoiceDetail: { invoiceId: string };
  Slip: { invoiceId: string };
  Profile: undefined;
  PersonalData: undefined;
  BoardingAddress: undefined;
  Communication: undefined;
  Appearance: undefined;
  Language: undefined;
  Security: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends StackRoutes {}
  }
}
