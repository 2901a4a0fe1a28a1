import type { ReactElement } from 'react';
import { DetailScreen } from '../common/DetailScreen';

export function AnnouncementDetailScreen(): ReactElement {
  return <DetailScreen title="AnnouncementDetail" />;
}
