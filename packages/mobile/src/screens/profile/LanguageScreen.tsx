import type { ReactElement } from 'react';
import { DetailScreen } from '../common/DetailScreen';

export function LanguageScreen(): ReactElement {
  return <DetailScreen title="Language" />;
}
