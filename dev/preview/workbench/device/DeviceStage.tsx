// The device, below its form factor, network and power controls.

import { useMutation } from '@tanstack/react-query';
import axios from 'axios';
import Power from 'lucide-react-native/icons/power';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useStore } from 'zustand';
import { deviceSettingsStore } from '../../standIns/deviceSettings';
import { describeError } from '../api';
import {
  Card,
  FieldError,
  IconButton,
  SegmentedControl,
  spacing,
} from '../appKit';
import { createOptions } from '../labels';
import { layout } from '../layout';
import { launchApp, stopApp, useAppProcess } from './appProcess';
import { DeviceFrame, type FormFactor } from './DeviceFrame';

/** The link changes first, so that the app never reconnects to a cut one. */
async function switchNetwork(isOnline: boolean): Promise<void> {
  await axios.put('/dev-api/network', { isOnline });
  deviceSettingsStore.setState({ isOnline });
}

export function DeviceStage(): ReactElement {
  const [formFactor, setFormFactor] = useState<FormFactor>('phone');
  const [availableSize, setAvailableSize] = useState<LayoutRectangle>();
  const isRunning = useAppProcess(state => state.isRunning);
  const isOnline = useStore(deviceSettingsStore, state => state.isOnline);
  const { mutate: setOnline, error } = useMutation({
    mutationFn: switchNetwork,
  });

  // The dev server may hold the state that another tab left.
  useEffect(() => {
    setOnline(deviceSettingsStore.getState().isOnline);
  }, [setOnline]);

  return (
    <View role="region" aria-label="Device" style={styles.stage}>
      <Card style={[layout.row, styles.toolbar]}>
        <SegmentedControl<FormFactor>
          label="Form factor"
          options={createOptions(['phone', 'tablet'])}
          value={formFactor}
          onChange={setFormFactor}
          style={styles.toggle}
        />
        <SegmentedControl
          label="Network"
          options={createOptions(['online', 'offline'])}
          value={isOnline ? 'online' : 'offline'}
          onChange={value => setOnline(value === 'online')}
          style={styles.toggle}
        />
        <IconButton
          icon={Power}
          iconSize={20}
          label={isRunning ? 'Close the app' : 'Open the app'}
          onPress={isRunning ? stopApp : launchApp}
        />
      </Card>
      <FieldError message={describeError(error)} />
      <View
        onLayout={event => setAvailableSize(event.nativeEvent.layout)}
        style={styles.deviceArea}
      >
        {availableSize && (
          <DeviceFrame formFactor={formFactor} availableSize={availableSize} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    overflow: 'hidden',
  },
  toolbar: { maxWidth: '100%', padding: spacing.xs },
  toggle: { width: 164, flexShrink: 1 },
  deviceArea: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
