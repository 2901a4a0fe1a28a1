// A form that saves part of the profile. A failed save keeps the values and
// sets the form's `root` error.

import { zodResolver } from '@hookform/resolvers/zod';
import type { UpdateUserRequest } from '@vaivem/shared';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ApiError } from '../../services/apiErrors';
import { useErrorMessage } from '../common/useErrorMessage';
import { useUpdateUser } from './useUpdateUser';

export interface ProfileForm<Values extends FieldValues> {
  form: UseFormReturn<Values, unknown, UpdateUserRequest>;
  submitForm(): void;
}

/** The operator removed the chosen stop while the form was open. */
function isArchivedStopError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    ('boardingStopId' in error.fields || 'returnBoardingStopId' in error.fields)
  );
}

export function useProfileForm<Values extends FieldValues>(
  schema: z.ZodType<UpdateUserRequest, Values>,
  defaultValues: DefaultValues<Values>
): ProfileForm<Values> {
  const { t } = useTranslation('profile');
  const getErrorMessage = useErrorMessage();
  const updateUser = useUpdateUser();
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  const submitForm = form.handleSubmit(changes =>
    updateUser(changes).catch((error: unknown) => {
      const reason = isArchivedStopError(error)
        ? t('stops.chooseAgain')
        : getErrorMessage(error);
      form.setError('root', { message: t('notSaved', { reason }) });
    })
  );
  return { form, submitForm: () => void submitForm() };
}
