// Profile's two menus. Each row shows the current value of what it opens.

import { useNavigation } from '@react-navigation/native';
import { formatPhone, type Preferences, type User } from '@vaivem/shared';
import type { TFunction } from 'i18next';
import Bell from 'lucide-react-native/icons/bell';
import House from 'lucide-react-native/icons/house';
import Languages from 'lucide-react-native/icons/languages';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Chip } from '../../components/common/Chip';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import {
  EMAIL_PREFERENCES,
  PUSH_PREFERENCES,
} from '../../components/profile/preferenceGroups';
import { useApp } from '../../context/AppContext';
import { findArchivedStop } from '../../helpers/stopChoices';
import { capitalizeText, joinTexts } from '../../helpers/text';
import { useUnpaidInvoiceCounts } from '../../hooks/finance/useUnpaidInvoiceCounts';
import { usePreferences } from '../../hooks/profile/usePreferences';
import { useSessionList } from '../../hooks/profile/useSessionList';
import { useUser } from '../../hooks/profile/useUser';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { useLanguage } from '../../i18n/useLanguage';

function describeAddress(user: User, t: TFunction<'profile'>): string {
  if (findArchivedStop(user)) return t('stops.chooseAgain');
  const address = joinTexts([user.addressStreet, user.addressNumber], ', ');
  return joinTexts([address, user.boardingStop?.name]) || t('address.prompt');
}

function describePreferences(
  preferences: Preferences,
  t: TFunction<'profile'>
): string {
  const names = [...PUSH_PREFERENCES, ...EMAIL_PREFERENCES]
    .filter(({ name }) => preferences[name])
    .map(({ name }) => t(`communication.names.${name}`).toLowerCase());
  return capitalizeText(names.join(', ')) || t('communication.allOff');
}

function UnpaidInvoiceChip(): ReactElement | null {
  const { t } = useTranslation('profile');
  const { openCount, overdueCount } = useUnpaidInvoiceCounts();
  if (overdueCount > 0) {
    return (
      <Chip tone="bad" label={t('overdueInvoices', { count: overdueCount })} />
    );
  }
  if (openCount === 0) return null;
  return (
    <Chip tone="warning" label={t('openInvoices', { count: openCount })} />
  );
}

export function AccountSection(): ReactElement {
  const { t } = useTranslation(['profile', 'security', 'common']);
  const navigation = useNavigation();
  const user = useUser().data;
  const sessions = useSessionList().data;

  return (
    <Section title={t('accountSection')}>
      <RowGroup>
        <ListRow
          title={t('personalData.title')}
          subtitle={formatPhone(user?.phone ?? '')}
          leading={<IconTile icon={UserRound} />}
          onPress={() => navigation.navigate('PersonalData')}
        />
        <ListRow
          title={t('address.title')}
          subtitle={user && describeAddress(user, t)}
          leading={<IconTile icon={House} />}
          onPress={() => navigation.navigate('BoardingAddress')}
        />
        <ListRow
          title={t('common:header.finance')}
          leading={<IconTile icon={Wallet} />}
          trailing={<UnpaidInvoiceChip />}
          onPress={() => navigation.navigate('Finance')}
        />
        <ListRow
          title={t('security:title')}
          subtitle={
            sessions &&
            t('security:deviceCount', { count: sessions.items.length })
          }
          leading={<IconTile icon={ShieldCheck} />}
          onPress={() => navigation.navigate('Security')}
        />
      </RowGroup>
    </Section>
  );
}

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { preferences } = usePreferences();
  const { appearance } = useStore(useApp().settingsStore);
  const language = useLanguage();

  return (
    <Section title={t('preferencesSection')}>
      <RowGroup>
        <ListRow
          title={t('communication.title')}
          subtitle={preferences && describePreferences(preferences, t)}
          leading={<IconTile icon={Bell} />}
          onPress={() => navigation.navigate('Communication')}
        />
        <ListRow
          title={t('appearance.title')}
          leading={<IconTile icon={SunMoon} />}
          trailing={
            <Text variant="secondary">{t(`appearance.${appearance}`)}</Text>
          }
          onPress={() => navigation.navigate('Appearance')}
        />
        <ListRow
          title={t('language.title')}
          leading={<IconTile icon={Languages} />}
          trailing={<Text variant="secondary">{LANGUAGE_NAMES[language]}</Text>}
          onPress={() => navigation.navigate('Language')}
        />
      </RowGroup>
    </Section>
  );
}
