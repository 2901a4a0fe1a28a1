// Edits the passenger's address and the stops at which they board.

import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import { AddressFields } from '../../components/profile/AddressFields';
import {
  boardingFormSchema,
  findArchivedStop,
  getBoardingFormValues,
} from '../../helpers/stopChoices';
import { useProfileForm } from '../../hooks/profile/useProfileForm';
import { EditFormLayout } from './EditFormLayout';
import { StopPicker } from './StopPicker';
import { UserFormScreen, type UserFormProps } from './UserFormScreen';

function BoardingAddressForm({ user }: UserFormProps): ReactElement {
  const { t } = useTranslation('profile');
  const profileForm = useProfileForm(
    boardingFormSchema,
    getBoardingFormValues(user)
  );
  const { control } = profileForm.form;
  const district = useWatch({ control, name: 'addressDistrict' });
  const { field: stopsField } = useController({ control, name: 'stops' });
  const archivedStop = findArchivedStop(user);

  return (
    <EditFormLayout {...profileForm} savedMessage={t('address.saved')}>
      <StopPicker
        district={district}
        choices={stopsField.value}
        onChange={stopsField.onChange}
      >
        {archivedStop && (
          <Notice
            tone="warning"
            icon={MapPinOff}
            message={t('stops.archived', { stop: archivedStop.name })}
          />
        )}
        <AddressFields />
      </StopPicker>
    </EditFormLayout>
  );
}

export function BoardingAddressScreen(): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <UserFormScreen title={t('address.title')} Form={BoardingAddressForm} />
  );
}
