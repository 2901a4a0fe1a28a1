import type { ReactElement } from 'react';
import { TabScreen } from '../common/TabScreen';

export function AnnouncementsScreen(): ReactElement {
  return <TabScreen title="Announcements" />;
}
