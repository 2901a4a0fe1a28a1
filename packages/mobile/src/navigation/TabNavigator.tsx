// The four tabs, with their unread badges.

import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Route from 'lucide-react-native/icons/route';
import Rows3 from 'lucide-react-native/icons/rows-3';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/common/Icon';
import { useUnreadAnnouncementCount } from '../hooks/announcements/useUnreadAnnouncementCount';
import { useUnseenReplyCount } from '../hooks/incidents/useUnseenReplyCount';
import { AnnouncementsScreen } from '../screens/announcements/AnnouncementsScreen';
import { BoardScreen } from '../screens/board/BoardScreen';
import { IncidentsScreen } from '../screens/incidents/IncidentsScreen';
import { LinesScreen } from '../screens/lines/LinesScreen';
import { useTheme } from '../theme/ThemeContext';
import { fonts, tabBadgeColors } from '../theme/tokens';
import { useDeepLinkNavigation } from './DeepLinkProvider';
import type { TabRoutes } from './types';

const TAB_BAR_HEIGHT = 56;
const MAX_BADGE_COUNT = 99;

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const unseenReplyCount = useUnseenReplyCount();
  const unreadAnnouncementCount = useUnreadAnnouncementCount();
  useDeepLinkNavigation();

  function getTabOptions(
    title: string,
    icon: LucideIcon,
    count: number = 0
  ): BottomTabNavigationOptions {
    const options: BottomTabNavigationOptions = {
      title,
      tabBarIcon: ({ focused }) => (
        <Icon icon={icon} size={24} color={focused ? 'accent' : 'secondary'} />
      ),
    };
    if (count === 0) return options;
    return {
      ...options,
      tabBarBadge: count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count,
      tabBarAccessibilityLabel: t('tabs.spokenBadge', { tab: title, count }),
    };
  }

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tabs.Screen
        name="Board"
        component={BoardScreen}
        options={getTabOptions(t('tabs.board'), Rows3)}
      />
      <Tabs.Screen
        name="Lines"
        component={LinesScreen}
        options={getTabOptions(t('tabs.lines'), Route)}
      />
      <Tabs.Screen
        name="Incidents"
        component={IncidentsScreen}
        options={getTabOptions(
          t('tabs.incidents'),
          TriangleAlert,
          unseenReplyCount
        )}
      />
      <Tabs.Screen
        name="Announcements"
        component={AnnouncementsScreen}
        options={getTabOptions(
          t('tabs.announcements'),
          Megaphone,
          unreadAnnouncementCount
        )}
      />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the longest label use the tab's padding at 320 pt.
  label: {
    maxWidth: 120,
    marginHorizontal: -5,
    fontFamily: fonts.semibold,
    fontSize: 10,
    lineHeight: 14,
    letterSpacing: -0.1,
  },
  badge: { ...tabBadgeColors, fontFamily: fonts.semibold, fontSize: 11 },
});
