// The screens of a signed-in passenger. Profile setup replaces them until the
// profile has a name and a phone.

import type { ReactElement } from 'react';
import { useAnnouncementSync } from '../hooks/announcements/useAnnouncementSync';
import { useInvoiceSync } from '../hooks/finance/useInvoiceSync';
import { useIncidentSync } from '../hooks/incidents/useIncidentSync';
import { useAccountSync } from '../hooks/profile/useAccountSync';
import { useUser } from '../hooks/profile/useUser';
import { useTimetableSync } from '../hooks/trips/useTimetableSync';
import { AnnouncementBanner } from '../screens/announcements/AnnouncementBanner';
import { AnnouncementDetailScreen } from '../screens/announcements/AnnouncementDetailScreen';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { FinanceScreen } from '../screens/finance/FinanceScreen';
import { InvoiceDetailScreen } from '../screens/finance/InvoiceDetailScreen';
import { SlipScreen } from '../screens/finance/SlipScreen';
import { IncidentDetailScreen } from '../screens/incidents/IncidentDetailScreen';
import { NewIncidentScreen } from '../screens/incidents/NewIncidentScreen';
import { LineDetailScreen } from '../screens/lines/LineDetailScreen';
import { StopMapScreen } from '../screens/map/StopMapScreen';
import { AppearanceScreen } from '../screens/profile/AppearanceScreen';
import { BoardingAddressScreen } from '../screens/profile/BoardingAddressScreen';
import { CommunicationScreen } from '../screens/profile/CommunicationScreen';
import { LanguageScreen } from '../screens/profile/LanguageScreen';
import { PersonalDataScreen } from '../screens/profile/PersonalDataScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { SecurityScreen } from '../screens/profile/SecurityScreen';
import { TripDetailScreen } from '../screens/trips/TripDetailScreen';
import { Stack, STACK_OPTIONS } from './Stack';
import { TabNavigator } from './TabNavigator';

/** A component of its own, so that its updates do not redraw the navigator. */
function BackgroundSync(): null {
  useAccountSync();
  useTimetableSync();
  useIncidentSync();
  useAnnouncementSync();
  useInvoiceSync();
  return null;
}

export function PassengerNavigator(): ReactElement {
  const user = useUser().data;

  if (user && (!user.name || !user.phone)) {
    return (
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      </Stack.Navigator>
    );
  }

  return (
    <>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="TripDetail" component={TripDetailScreen} />
        <Stack.Screen name="LineDetail" component={LineDetailScreen} />
        <Stack.Screen name="StopMap" component={StopMapScreen} />
        <Stack.Screen name="NewIncident" component={NewIncidentScreen} />
        <Stack.Screen name="IncidentDetail" component={IncidentDetailScreen} />
        <Stack.Screen
          name="AnnouncementDetail"
          component={AnnouncementDetailScreen}
        />
        <Stack.Screen name="Finance" component={FinanceScreen} />
        <Stack.Screen name="InvoiceDetail" component={InvoiceDetailScreen} />
        <Stack.Screen name="Slip" component={SlipScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="PersonalData" component={PersonalDataScreen} />
        <Stack.Screen
          name="BoardingAddress"
          component={BoardingAddressScreen}
        />
        <Stack.Screen name="Communication" component={CommunicationScreen} />
        <Stack.Screen name="Appearance" component={AppearanceScreen} />
        <Stack.Screen name="Language" component={LanguageScreen} />
        <Stack.Screen name="Security" component={SecurityScreen} />
      </Stack.Navigator>
      <AnnouncementBanner />
      <BackgroundSync />
    </>
  );
}
