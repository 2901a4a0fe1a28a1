// The frame of a profile form. It pins Save, goes back once saved, and asks
// before leaving with unsaved edits.

import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/common/Button';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { FieldError } from '../../components/common/FieldError';
import { ScreenFooter } from '../../components/common/ScreenFooter';
import { showToast } from '../../components/common/Toast';
import type { ProfileForm } from '../../hooks/profile/useProfileForm';

interface EditFormLayoutProps<
  Values extends FieldValues,
> extends ProfileForm<Values> {
  savedMessage: string;
  children: ReactNode;
}

export function EditFormLayout<Values extends FieldValues>({
  form,
  submitForm,
  savedMessage,
  children,
}: EditFormLayoutProps<Values>): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = useFormState({
    control: form.control,
  });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  );

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isSubmitSuccessful) return navigation.dispatch(action);
    Keyboard.dismiss();
    setBlockedAction(action);
  });

  useEffect(() => {
    if (!isSubmitSuccessful) return;
    showToast({ message: savedMessage });
    navigation.goBack();
  }, [isSubmitSuccessful, navigation, savedMessage]);

  function discardEdits(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <FormProvider {...form}>
      {children}
      <ScreenFooter>
        <FieldError message={errors.root?.message} />
        <Button
          label={t('common:actions.save')}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      </ScreenFooter>
      <ConfirmSheet
        isVisible={blockedAction !== null}
        isDestructive
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={discardEdits}
        onCancel={() => setBlockedAction(null)}
      />
    </FormProvider>
  );
}
