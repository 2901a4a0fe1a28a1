import type { ReactElement } from 'react';
import { DetailScreen } from '../common/DetailScreen';

export function PersonalDataScreen(): ReactElement {
  return <DetailScreen title="PersonalData" />;
}
