// Texts of Sign-in, code entry and Profile setup.

import { defineTranslations } from '../defineTranslations';

export const auth = defineTranslations(
  {
    signIn: {
      tagline: 'Your charter bus, there and back.',
      google: 'Continue with Google',
      or: 'or',
      email: 'E-mail',
      emailPlaceholder: 'you@example.com',
      sendCode: 'Send code',
      haveCode: 'I already have a code',
      hint: 'We e-mail you a 6-digit code. No password needed.',
      sessionEnded: 'Your session has ended. Sign in again to continue.',
    },
    code: {
      title: 'Check your e-mail',
      instruction: 'Enter the 6 digits we sent to',
      googleReason: 'Just this once, we need to confirm your address.',
      label: 'Code',
      submit: 'Sign in',
      resend: 'Send a new code',
      resendCountdown: 'Send a new code in {{time}}',
      resent: 'We sent a new code. Use the latest one.',
      spamHint: 'No e-mail yet? Check the address above and your spam folder.',
    },
    setup: {
      title: 'Set up your profile',
      message:
        'The operator uses your name and phone to reach you about your rides and reports.',
      submit: 'Continue',
      signedInAs: 'Signed in as {{email}}',
      switchAccount: 'Use another account',
    },
    privacyPolicy: 'Privacy policy',
    errors: {
      invalidEmail: 'Enter an address such as name@example.com.',
      invalidCode: 'That code is wrong or has expired.',
      mailUnavailable: "We couldn't send the e-mail. Try again in a moment.",
      rateLimited: 'Too many attempts. Try again in {{minutes}} min.',
      google: "Google sign-in didn't work. Try again, or use your e-mail.",
    },
  },
  {
    signIn: {
      tagline: 'Seu fretado, na ida e na volta.',
      google: 'Continuar com o Google',
      or: 'ou',
      email: 'E-mail',
      emailPlaceholder: 'voce@exemplo.com',
      sendCode: 'Enviar código',
      haveCode: 'Já tenho um código',
      hint: 'Enviamos por e-mail um código de 6 dígitos. Não precisa de senha.',
      sessionEnded: 'Sua sessão terminou. Entre de novo para continuar.',
    },
    code: {
      title: 'Confira seu e-mail',
      instruction: 'Digite os 6 dígitos que enviamos para',
      googleReason: 'Só desta vez, precisamos confirmar seu e-mail.',
      label: 'Código',
      submit: 'Entrar',
      resend: 'Enviar novo código',
      resendCountdown: 'Enviar novo código em {{time}}',
      resent: 'Enviamos um novo código. Use o mais recente.',
      spamHint: 'Não chegou? Confira o endereço acima e a caixa de spam.',
    },
    setup: {
      title: 'Complete seu perfil',
      message:
        'A operadora usa seu nome e telefone para falar com você sobre viagens e ocorrências.',
      submit: 'Continuar',
      signedInAs: 'Você entrou como {{email}}',
      switchAccount: 'Usar outra conta',
    },
    privacyPolicy: 'Política de privacidade',
    errors: {
      invalidEmail: 'Digite um e-mail como nome@exemplo.com.',
      invalidCode: 'O código está errado ou expirou.',
      mailUnavailable:
        'Não foi possível enviar o e-mail. Tente de novo em instantes.',
      rateLimited: 'Muitas tentativas. Tente de novo em {{minutes}} min.',
      google:
        'Não foi possível entrar com o Google. Tente de novo ou use seu e-mail.',
    },
  }
);
