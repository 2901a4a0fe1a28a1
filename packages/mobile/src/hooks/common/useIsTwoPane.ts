// Whether the window is wide enough for a list beside its detail.

import { useWindowDimensions } from 'react-native';
import { sizes } from '../../theme/tokens';

export function useIsTwoPane(): boolean {
  return useWindowDimensions().width >= sizes.twoPaneMinWidth;
}
