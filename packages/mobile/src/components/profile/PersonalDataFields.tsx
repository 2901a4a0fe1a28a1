// The name and phone fields of Profile setup and Personal data.

import {
  formatPhone,
  MAX_USER_NAME_LENGTH,
  normalizePhone,
  type User,
} from '@vaivem/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../common/FormTextField';

/** Leaves text that is not a complete phone number as it is. */
function formatPhoneInput(text: string): string {
  const phone = normalizePhone(text);
  return phone === null ? text : formatPhone(phone);
}

export function getPersonalDataValues(user: User): {
  name: string;
  phone: string;
} {
  return { name: user.name, phone: formatPhoneInput(user.phone ?? '') };
}

interface PersonalDataFieldsProps {
  onSubmit: () => void;
}

export function PersonalDataFields({
  onSubmit,
}: PersonalDataFieldsProps): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <>
      <FormTextField
        name="name"
        nextFieldName="phone"
        label={t('personalData.name')}
        invalidMessage={t('personalData.invalidName')}
        maxLength={MAX_USER_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <FormTextField
        name="phone"
        label={t('personalData.phone')}
        placeholder="(11) 91234-5678"
        invalidMessage={t('personalData.invalidPhone')}
        formatOnBlur={formatPhoneInput}
        autoComplete="tel"
        inputMode="tel"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
