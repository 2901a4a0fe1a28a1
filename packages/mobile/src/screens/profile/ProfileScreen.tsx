// Who is signed in, the account and preference menus, and sign-out.

import type { User } from '@vaivem/shared';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Avatar } from '../../components/common/Avatar';
import { IconTile } from '../../components/common/IconTile';
import { layoutStyles } from '../../components/common/layoutStyles';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Text } from '../../components/common/Text';
import { showToast } from '../../components/common/Toast';
import { useAccountActions } from '../../hooks/profile/useAccountActions';
import { useUser } from '../../hooks/profile/useUser';
import { spacing } from '../../theme/tokens';
import { ActionConfirmation } from '../common/ActionConfirmation';
import { DetailScreen } from '../common/DetailScreen';
import { ResourcePlaceholder } from '../common/ResourcePlaceholder';
import { StaleBanner } from '../common/StaleBanner';
import { AccountSection, PreferencesSection } from './ProfileSections';
import { UnsentReportWarning } from './UnsentReportWarning';

const MIN_NAME_WIDTH = 200;
const LONG_TOAST_DURATION_MS = 8000;

function ProfileHeader({ user }: { user: User }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.header}>
      <Avatar name={user.name} size={64} />
      <View
        style={[
          layoutStyles.wrappingItem,
          { flexBasis: MIN_NAME_WIDTH * fontScale },
        ]}
      >
        <Text variant="heading">{user.name}</Text>
        <Text color="secondary">{user.email}</Text>
      </View>
    </View>
  );
}

function SignOutRow(): ReactElement {
  const { t } = useTranslation('security');
  const { signOut } = useAccountActions();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmSignOut(): Promise<void> {
    const wasRevoked = await signOut();
    if (wasRevoked) return;
    showToast({
      message: t('signOut.localOnly'),
      durationMs: LONG_TOAST_DURATION_MS,
    });
  }

  return (
    <>
      <ListRow
        title={t('signOut.action')}
        titleColor="bad"
        leading={<IconTile icon={LogOut} tone="bad" />}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ActionConfirmation
        isVisible={isConfirming}
        isDestructive
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        action={confirmSignOut}
        onClose={() => setIsConfirming(false)}
      >
        <UnsentReportWarning />
      </ActionConfirmation>
    </>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();

  return (
    <DetailScreen title={t('header.profile')}>
      <ScrollContent>
        <StaleBanner resource={user} />
        {user.data ? (
          <ProfileHeader user={user.data} />
        ) : (
          <ResourcePlaceholder resource={user} skeletonRowCount={1} />
        )}
        <AccountSection />
        <PreferencesSection />
        <RowGroup>
          <SignOutRow />
        </RowGroup>
      </ScrollContent>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.lg,
  },
});
