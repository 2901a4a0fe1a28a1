import type { ReactElement } from 'react';
import { DetailScreen } from '../common/DetailScreen';

export function ProfileScreen(): ReactElement {
  return <DetailScreen title="Profile" />;
}
