import type { ReactElement } from 'react';
import { DetailScreen } from '../common/DetailScreen';

export function ProfileSetupScreen(): ReactElement {
  return <DetailScreen title="ProfileSetup" />;
}
