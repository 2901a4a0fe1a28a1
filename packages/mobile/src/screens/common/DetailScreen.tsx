// The frame of a pushed screen: Back, a centred title and an optional action.

import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { Text } from '../../components/common/Text';
import { sizes, spacing } from '../../theme/tokens';

interface DetailScreenProps {
  title?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function DetailScreen({
  title,
  action,
  children,
}: DetailScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScreenFrame>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          iconSize={26}
          color="accent"
          label={t('actions.back')}
          onPress={() => navigation.goBack()}
        />
        {Boolean(title) && (
          <Text
            role="heading"
            variant="row"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
        )}
        <View style={styles.action}>{action}</View>
      </View>
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xs,
  },
  title: { flex: 1, fontSize: 17, textAlign: 'center' },
  action: { minWidth: sizes.touchTarget },
});
