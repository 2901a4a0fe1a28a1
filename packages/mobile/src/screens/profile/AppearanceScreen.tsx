import type { ReactElement } from 'react';
import { DetailScreen } from '../common/DetailScreen';

export function AppearanceScreen(): ReactElement {
  return <DetailScreen title="Appearance" />;
}
