// The scrolling body of a sign-in step: an icon, a title and its form.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { IconTile } from '../common/IconTile';
import { ScrollContent } from '../common/ScrollContent';
import { Text } from '../common/Text';

export const AUTH_FORM_MAX_WIDTH = 440;

interface AuthStepProps {
  icon: LucideIcon;
  title: string;
  message: ReactNode;
  children: ReactNode;
}

export function AuthStep({
  icon,
  title,
  message,
  children,
}: AuthStepProps): ReactElement {
  const isWide = useWindowDimensions().width >= sizes.twoPaneMinWidth;
  return (
    <ScrollContent
      contentContainerStyle={[styles.content, isWide && styles.centered]}
    >
      <IconTile icon={icon} size={56} />
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="secondary">{message}</Text>
      </View>
      {children}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: AUTH_FORM_MAX_WIDTH, paddingTop: spacing.xl },
  centered: { flexGrow: 1, justifyContent: 'center' },
  introduction: { gap: spacing.sm, marginBottom: spacing.sm },
});
