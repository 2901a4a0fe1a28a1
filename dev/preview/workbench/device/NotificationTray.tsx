// The device's notifications. A tap opens the app at the announcement.

import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PushMessage } from '../../../../packages/mobile/src/ports/push';
import {
  subscribeToNotifications,
  tapNotification,
} from '../../standIns/pushGateway';
import {
  Card,
  IconButton,
  markUrl,
  shadows,
  spacing,
  Text,
  ThemeContext,
  themes,
  Touchable,
} from '../appKit';
import { layout } from '../layout';
import { launchApp } from './appProcess';

const MAX_NOTIFICATION_COUNT = 3;

export function NotificationTray(): ReactElement {
  const [messages, setMessages] = useState<PushMessage[]>([]);

  useEffect(
    () =>
      subscribeToNotifications(message =>
        setMessages(current =>
          [message, ...current].slice(0, MAX_NOTIFICATION_COUNT)
        )
      ),
    []
  );

  function dismissMessage(message: PushMessage): void {
    setMessages(current => current.filter(other => other !== message));
  }

  function openMessage(message: PushMessage): void {
    dismissMessage(message);
    tapNotification(message.announcementId);
    launchApp();
  }

  return (
    <ThemeContext value={themes.terminal}>
      <View role="log" aria-label="Notifications">
        {messages.map(message => (
          <Card key={message.announcementId} style={[layout.row, styles.card]}>
            <Touchable
              onPress={() => openMessage(message)}
              style={[layout.row, styles.content]}
            >
              <img src={markUrl} alt="" width={40} height={40} />
              <View style={layout.fill}>
                <Text variant="control" numberOfLines={1}>
                  {message.title}
                </Text>
                <Text variant="secondary" numberOfLines={2}>
                  {message.body}
                </Text>
              </View>
            </Touchable>
            <IconButton
              icon={X}
              iconSize={18}
              label="Dismiss"
              onPress={() => dismissMessage(message)}
            />
          </Card>
        ))}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    padding: spacing.md,
    boxShadow: shadows.floating,
  },
  content: { flex: 1, gap: spacing.md },
});
