// Takes the e-mailed code. The sixth digit submits it.

import { EMAIL_CODE_LENGTH, SECOND_MS } from '@vaivem/shared';
import Mail from 'lucide-react-native/icons/mail';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { AuthStep } from '../../components/auth/AuthStep';
import { CodeField } from '../../components/auth/CodeField';
import { Button } from '../../components/common/Button';
import { FieldError } from '../../components/common/FieldError';
import { Notice } from '../../components/common/Notice';
import { Text } from '../../components/common/Text';
import { showToast } from '../../components/common/Toast';
import { useApp } from '../../context/AppContext';
import { useClock } from '../../context/ClockContext';
import { useSignIn, useSignInErrorMessage } from '../../hooks/auth/useSignIn';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { DetailScreen } from '../common/DetailScreen';

const RESEND_DELAY_SECONDS = 30;

interface ResendControlProps {
  email: string;
  onSent: () => void;
}

function ResendControl({ email, onSent }: ResendControlProps): ReactElement {
  const { t } = useTranslation('auth');
  const { clock } = useApp();
  const { sendCode } = useSignIn();
  const getErrorMessage = useSignInErrorMessage();
  const [sentAt, setSentAt] = useState(() => clock.now());
  const remainingSeconds = useClock(now => {
    const elapsedSeconds = Math.max(0, Math.ceil((now - sentAt) / SECOND_MS));
    return Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds);
  });
  const delivery = useAsyncAction(async () => {
    await sendCode(email);
    setSentAt(clock.now());
    showToast({ message: t('code.resent') });
    onSent();
  });

  if (remainingSeconds > 0) {
    const time = `0:${String(remainingSeconds).padStart(2, '0')}`;
    return (
      <Text variant="secondary" style={styles.countdown}>
        {t('code.resendCountdown', { time })}
      </Text>
    );
  }
  return (
    <>
      <Button
        variant="plain"
        label={t('code.resend')}
        isBusy={delivery.isPending}
        onPress={delivery.run}
      />
      <FieldError message={getErrorMessage(delivery.error)} />
      <Notice message={t('code.spamHint')} />
    </>
  );
}

export function CodeEntryScreen({
  route: { params: challenge },
}: ScreenProps<'CodeEntry'>): ReactElement {
  const { t } = useTranslation('auth');
  const { signInWithCode } = useSignIn();
  const getErrorMessage = useSignInErrorMessage();
  const inputRef = useRef<TextInput>(null);
  const [code, setCode] = useState('');
  const signIn = useAsyncAction(signInWithCode);

  function submitIfComplete(digits: string): void {
    if (digits.length === EMAIL_CODE_LENGTH) void signIn.run(challenge, digits);
  }

  function changeCode(digits: string): void {
    if (signIn.isPending || digits === code) return;
    setCode(digits);
    signIn.clearError();
    submitIfComplete(digits);
  }

  return (
    <DetailScreen>
      <AuthStep
        icon={Mail}
        title={t('code.title')}
        message={
          <>
            {challenge.googleIdToken && `${t('code.googleReason')} `}
            {`${t('code.instruction')}\n`}
            <Text font="semibold">{challenge.email}</Text>
          </>
        }
      >
        <CodeField
          ref={inputRef}
          code={code}
          error={getErrorMessage(signIn.error)}
          onChange={changeCode}
          onSubmit={() => submitIfComplete(code)}
        />
        <Button
          label={t('code.submit')}
          disabled={code.length < EMAIL_CODE_LENGTH}
          isBusy={signIn.isPending}
          onPress={() => submitIfComplete(code)}
          style={styles.submit}
        />
        <ResendControl
          email={challenge.email}
          onSent={() => {
            changeCode('');
            inputRef.current?.focus();
          }}
        />
      </AuthStep>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: spacing.sm },
  countdown: {
    paddingVertical: spacing.md,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
});
