// Edits the passenger's name and phone.

import { personalDataSchema } from '@vaivem/shared';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import {
  getPersonalDataValues,
  PersonalDataFields,
} from '../../components/profile/PersonalDataFields';
import { useProfileForm } from '../../hooks/profile/useProfileForm';
import { EditFormLayout } from './EditFormLayout';
import { UserFormScreen, type UserFormProps } from './UserFormScreen';

function PersonalDataForm({ user }: UserFormProps): ReactElement {
  const { t } = useTranslation('profile');
  const profileForm = useProfileForm(
    personalDataSchema,
    getPersonalDataValues(user)
  );

  return (
    <EditFormLayout {...profileForm} savedMessage={t('personalData.saved')}>
      <ScrollContent>
        <PersonalDataFields onSubmit={profileForm.submitForm} />
        <Section
          title={t('personalData.email')}
          note={t('personalData.emailNote')}
        >
          <RowGroup>
            <ListRow
              title={user.email}
              leading={<IconTile icon={Lock} tone="neutral" />}
            />
          </RowGroup>
        </Section>
      </ScrollContent>
    </EditFormLayout>
  );
}

export function PersonalDataScreen(): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <UserFormScreen title={t('personalData.title')} Form={PersonalDataForm} />
  );
}
