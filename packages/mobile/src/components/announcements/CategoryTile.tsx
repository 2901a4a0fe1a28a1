// The icon and colour of an announcement's category.

import type { AnnouncementCategory } from '@vaivem/shared';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import type { Tone } from '../../theme/tokens';
import { IconTile } from '../common/IconTile';

export const TILE_BY_CATEGORY: Record<
  AnnouncementCategory,
  { icon: LucideIcon; tone: Tone }
> = {
  delay: { icon: Clock, tone: 'warning' },
  route_change: { icon: Signpost, tone: 'accent' },
  holiday: { icon: CalendarDays, tone: 'good' },
  general: { icon: Megaphone, tone: 'neutral' },
};

interface CategoryTileProps {
  category: AnnouncementCategory;
  size?: number;
}

export function CategoryTile({
  category,
  size = 40,
}: CategoryTileProps): ReactElement {
  return <IconTile {...TILE_BY_CATEGORY[category]} size={size} />;
}
