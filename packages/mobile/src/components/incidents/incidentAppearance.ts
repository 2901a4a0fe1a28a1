// The icon of each incident type, and the tone of each status.

import type { IncidentType } from '@vaivem/shared';
import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hourglass from 'lucide-react-native/icons/hourglass';
import IdCard from 'lucide-react-native/icons/id-card';
import Shield from 'lucide-react-native/icons/shield';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Users from 'lucide-react-native/icons/users';
import type { IncidentStatus } from '../../helpers/incidentList';
import type { Tone } from '../../theme/tokens';

export const TYPE_ICONS: Record<IncidentType, LucideIcon> = {
  delay: Clock,
  missed_bus: TimerOff,
  overcrowding: Users,
  air_conditioning: Snowflake,
  driver: IdCard,
  cleanliness: Sparkles,
  security: Shield,
  accessibility: Accessibility,
};

export const STATUS_APPEARANCES: Record<
  IncidentStatus,
  { tone: Tone; icon?: LucideIcon }
> = {
  pending_send: { tone: 'warning', icon: CloudUpload },
  rate_limited: { tone: 'warning', icon: Hourglass },
  rejected: { tone: 'bad', icon: CircleAlert },
  open: { tone: 'accent' },
  in_review: { tone: 'accent' },
  answered: { tone: 'good' },
  closed: { tone: 'neutral' },
};
