// Asks a new passenger for the name and phone that the operator requires.

import { personalDataSchema, type User } from '@vaivem/shared';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AuthStep } from '../../components/auth/AuthStep';
import { Button } from '../../components/common/Button';
import { FieldError } from '../../components/common/FieldError';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { Text } from '../../components/common/Text';
import {
  getPersonalDataValues,
  PersonalDataFields,
} from '../../components/profile/PersonalDataFields';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import { useAccountActions } from '../../hooks/profile/useAccountActions';
import { useAccountSync } from '../../hooks/profile/useAccountSync';
import { useProfileForm } from '../../hooks/profile/useProfileForm';
import { useUser } from '../../hooks/profile/useUser';
import { spacing } from '../../theme/tokens';

function ProfileSetupForm({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('auth');
  const signOut = useAsyncAction(useAccountActions().signOut);
  const { form, submitForm } = useProfileForm(
    personalDataSchema,
    getPersonalDataValues(user)
  );
  const { errors, isSubmitting } = form.formState;

  return (
    <AuthStep
      icon={UserRound}
      title={t('setup.title')}
      message={t('setup.message')}
    >
      <FormProvider {...form}>
        <PersonalDataFields onSubmit={submitForm} />
      </FormProvider>
      <FieldError message={errors.root?.message} />
      <Button
        label={t('setup.submit')}
        isBusy={isSubmitting}
        onPress={submitForm}
        style={styles.spaced}
      />
      <View style={styles.spaced}>
        <Text variant="secondary" style={styles.account}>
          {t('setup.signedInAs', { email: user.email })}
        </Text>
        <Button
          variant="plain"
          label={t('setup.switchAccount')}
          isBusy={signOut.isPending}
          onPress={signOut.run}
        />
      </View>
    </AuthStep>
  );
}

export function ProfileSetupScreen(): ReactElement {
  const user = useUser().data;
  // The profile can be completed on another device.
  useAccountSync();
  return <ScreenFrame>{user && <ProfileSetupForm user={user} />}</ScreenFrame>;
}

const styles = StyleSheet.create({
  spaced: { marginTop: spacing.sm },
  account: { textAlign: 'center' },
});
