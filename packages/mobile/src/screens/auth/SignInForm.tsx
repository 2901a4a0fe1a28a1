// The two ways to sign in: Google, and an e-mailed code.

import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { sendCodeRequestSchema } from '@vaivem/shared';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AUTH_FORM_MAX_WIDTH } from '../../components/auth/AuthStep';
import { GoogleButton } from '../../components/auth/GoogleButton';
import { Button } from '../../components/common/Button';
import { Divider } from '../../components/common/Divider';
import { FieldError } from '../../components/common/FieldError';
import { FormTextField } from '../../components/common/FormTextField';
import { Notice } from '../../components/common/Notice';
import { Text } from '../../components/common/Text';
import { useApp } from '../../context/AppContext';
import { useSignIn, useSignInErrorMessage } from '../../hooks/auth/useSignIn';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import { useOpenPrivacyPolicy } from '../../hooks/common/useOpenPrivacyPolicy';
import { spacing } from '../../theme/tokens';

function GoogleSection(): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const getErrorMessage = useSignInErrorMessage();
  const { signInWithGoogle } = useSignIn();
  const signIn = useAsyncAction(async () => {
    const challenge = await signInWithGoogle();
    if (challenge) navigation.navigate('CodeEntry', challenge);
  });

  return (
    <>
      <GoogleButton isBusy={signIn.isPending} onPress={signIn.run} />
      <FieldError message={getErrorMessage(signIn.error)} />
      <View style={styles.separator}>
        <View style={styles.rule}>
          <Divider />
        </View>
        <Text variant="secondary">{t('signIn.or')}</Text>
        <View style={styles.rule}>
          <Divider />
        </View>
      </View>
    </>
  );
}

function EmailSection(): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const getErrorMessage = useSignInErrorMessage();
  const { sendCode } = useSignIn();
  const form = useForm({
    resolver: zodResolver(sendCodeRequestSchema),
    defaultValues: { email: '' },
  });
  const delivery = useAsyncAction(async (email: string) => {
    await sendCode(email);
    navigation.navigate('CodeEntry', { email });
  });
  const submitEmail = form.handleSubmit(({ email }) => delivery.run(email));
  // After a timeout or a rate limit, a valid code may be in the inbox already.
  const openCodeEntry = form.handleSubmit(({ email }) =>
    navigation.navigate('CodeEntry', { email })
  );

  return (
    <FormProvider {...form}>
      <FormTextField
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        invalidMessage={t('errors.invalidEmail')}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={() => submitEmail()}
      />
      <FieldError message={getErrorMessage(delivery.error)} />
      <Button
        label={t('signIn.sendCode')}
        isBusy={delivery.isPending}
        onPress={() => submitEmail()}
      />
      {delivery.error ? (
        <Button
          variant="tinted"
          label={t('signIn.haveCode')}
          onPress={() => openCodeEntry()}
        />
      ) : (
        <Text variant="secondary" style={styles.hint}>
          {t('signIn.hint')}
        </Text>
      )}
    </FormProvider>
  );
}

export function SignInForm(): ReactElement {
  const { t } = useTranslation('auth');
  const { capabilities, sessionManager } = useApp();
  const hasExpired = useStore(sessionManager.state, state => state.hasExpired);
  const openPrivacyPolicy = useOpenPrivacyPolicy();

  return (
    <View style={styles.form}>
      {hasExpired && (
        <Notice tone="warning" message={t('signIn.sessionEnded')} />
      )}
      {capabilities.googleSignIn && <GoogleSection />}
      <EmailSection />
      <Button
        role="link"
        variant="plain"
        label={t('privacyPolicy')}
        onPress={openPrivacyPolicy}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: {
    alignSelf: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: AUTH_FORM_MAX_WIDTH,
    padding: spacing.xl,
    paddingBottom: spacing.md,
  },
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rule: { flex: 1 },
  hint: { textAlign: 'center' },
});
