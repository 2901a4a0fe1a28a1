import type { ReactElement } from 'react';
import { DetailScreen } from '../common/DetailScreen';

export function CommunicationScreen(): ReactElement {
  return <DetailScreen title="Communication" />;
}
