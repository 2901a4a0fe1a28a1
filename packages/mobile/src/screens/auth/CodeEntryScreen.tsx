import type { ReactElement } from 'react';
import { DetailScreen } from '../common/DetailScreen';

export function CodeEntryScreen(): ReactElement {
  return <DetailScreen title="CodeEntry" />;
}
