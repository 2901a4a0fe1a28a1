// The communication preferences in display order, with their icons.

import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Signpost from 'lucide-react-native/icons/signpost';

export const PUSH_PREFERENCES = [
  { name: 'pushDelay', icon: Clock },
  { name: 'pushRouteChange', icon: Signpost },
  { name: 'pushHoliday', icon: CalendarDays },
  { name: 'pushGeneral', icon: Megaphone },
] as const;

export const EMAIL_PREFERENCES = [{ name: 'emailDigest', icon: Mail }] as const;
