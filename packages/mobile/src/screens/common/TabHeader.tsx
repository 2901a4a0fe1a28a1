// A tab's large title, with the Finance and Profile buttons.

import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Avatar } from '../../components/common/Avatar';
import { IconButton } from '../../components/common/IconButton';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { useUnpaidInvoiceCounts } from '../../hooks/finance/useUnpaidInvoiceCounts';
import { useUser } from '../../hooks/profile/useUser';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';

// Below this width the longest title does not fit beside the buttons.
const FULL_SIZE_TITLE_MIN_WIDTH = 375;

interface TabHeaderProps {
  title: string;
}

export function TabHeader({ title }: TabHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useWindowDimensions().width < FULL_SIZE_TITLE_MIN_WIDTH;
  const user = useUser().data;
  const hasOverdueInvoice = useUnpaidInvoiceCounts().overdueCount > 0;

  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[styles.title, isNarrow && styles.narrowTitle]}
      >
        {title}
      </Text>
      <IconButton
        icon={Wallet}
        iconSize={20}
        variant="inset"
        label={t(
          hasOverdueInvoice ? 'header.financeOverdue' : 'header.finance'
        )}
        onPress={() => navigation.navigate('Finance')}
      >
        {hasOverdueInvoice && <View style={styles.overdueDot} />}
      </IconButton>
      <Touchable
        aria-label={t('header.profile')}
        onPress={() => navigation.navigate('Profile')}
      >
        <Avatar name={user?.name ?? ''} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  title: { flex: 1 },
  narrowTitle: { fontSize: 23 },
  overdueDot: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.page,
    borderRadius: radii.full,
    backgroundColor: colors.bad,
  },
}));
