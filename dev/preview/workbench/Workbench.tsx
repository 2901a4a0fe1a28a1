// The workbench: the app on a device, beside the operator's controls.

import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import {
  createThemedStyles,
  markUrl,
  SegmentedControl,
  spacing,
  Text,
} from './appKit';
import { DeviceStage } from './device/DeviceStage';
import { NotificationTray } from './device/NotificationTray';
import { createOptions } from './labels';
import { layout } from './layout';
import { AnnouncementPanel } from './panels/AnnouncementPanel';
import { DevicePanel } from './panels/DevicePanel';
import { InboxPanel } from './panels/InboxPanel';
import { IncidentsPanel } from './panels/IncidentsPanel';
import { InvoicesPanel } from './panels/InvoicesPanel';
import { TripsPanel } from './panels/TripsPanel';

const PANELS = {
  inbox: InboxPanel,
  trips: TripsPanel,
  incidents: IncidentsPanel,
  announce: AnnouncementPanel,
  invoices: InvoicesPanel,
  device: DevicePanel,
};
type PanelName = keyof typeof PANELS;

export function Workbench(): ReactElement {
  const styles = useStyles();
  const [panelName, setPanelName] = useState<PanelName>('inbox');
  const Panel = PANELS[panelName];

  return (
    <View style={styles.page}>
      <DeviceStage />
      <View role="complementary" aria-label="Controls" style={styles.sidebar}>
        <View style={styles.header}>
          <View style={layout.row}>
            <img src={markUrl} alt="" width={32} height={32} />
            <Text role="heading" variant="heading">
              Vaivém workbench
            </Text>
          </View>
          <SegmentedControl
            label="Panel"
            options={createOptions(Object.keys(PANELS) as PanelName[])}
            value={panelName}
            onChange={setPanelName}
          />
        </View>
        <ScrollView key={panelName} contentContainerStyle={styles.panel}>
          <Panel />
        </ScrollView>
        <NotificationTray />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, flexDirection: 'row', backgroundColor: colors.inset },
  sidebar: {
    width: 530,
    borderLeftWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
  header: {
    gap: spacing.md,
    padding: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  panel: { gap: spacing.md, padding: spacing.lg },
}));
