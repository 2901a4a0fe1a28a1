// The device's system settings: the app's permissions.

import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { deviceSettingsStore } from '../../standIns/deviceSettings';
import {
  getPushPermission,
  setPushPermission,
} from '../../standIns/pushGateway';
import { Card, Notice, SegmentedControl, Text } from '../appKit';
import { restartApp } from '../device/appProcess';
import { layout } from '../layout';

const PUSH_OPTIONS = [
  { value: 'undetermined', label: 'Not asked' },
  { value: 'granted', label: 'Allowed' },
  { value: 'denied', label: 'Denied' },
] as const;

const LOCATION_OPTIONS = [
  { value: 'browser', label: 'Ask the browser' },
  { value: 'simulated', label: 'Avenida Paulista' },
  { value: 'denied', label: 'Denied' },
] as const;

export function DevicePanel(): ReactElement {
  const location = useStore(deviceSettingsStore, state => state.location);
  const [permission, setPermission] = useState(getPushPermission);

  // The app changes the permission too, when it asks for it.
  useEffect(() => {
    const readPermission = (): void => setPermission(getPushPermission());
    window.addEventListener('storage', readPermission);
    return () => window.removeEventListener('storage', readPermission);
  }, []);

  return (
    <>
      <Card style={layout.stack}>
        <Text variant="row">Notifications</Text>
        <Text variant="secondary">
          They arrive at the bottom of this column, also while the app is
          closed. A change restarts the app.
        </Text>
        <SegmentedControl
          label="Notification permission"
          options={PUSH_OPTIONS}
          value={permission}
          onChange={value => {
            setPushPermission(value);
            setPermission(value);
            restartApp();
          }}
        />
      </Card>
      <Card style={layout.stack}>
        <Text variant="row">Location</Text>
        <Text variant="secondary">
          What the map gets when it asks for your position.
        </Text>
        <SegmentedControl
          label="Location permission"
          options={LOCATION_OPTIONS}
          value={location}
          onChange={value => deviceSettingsStore.setState({ location: value })}
        />
      </Card>
      <Notice message="The device takes its theme and language from this browser." />
    </>
  );
}
