// The steps of the web page that deletes an account without the app, which
// Google Play requires.

import type { Language } from '@vaivem/shared';
import { getPageUrl, getTranslationLink } from './pageLinks';
import { renderPage, type PageBlock } from './renderPage';

const ENGLISH_TEXT = {
  titles: {
    email: 'Delete your Vaivém account',
    code: 'Check your e-mail',
    deleted: 'Your account was deleted',
    noAccount: 'There is nothing to delete',
  },
  introduction:
    'You do not need the app. We e-mail you a code to confirm that the account is yours.',
  consequences: [
    'Deleted at once: your profile, boarding address, starred lines, devices and preferences.',
    'Kept by the operator: your invoices, and your reports without your name or their text.',
    'Deleting the account does not cancel unpaid invoices.',
  ],
  emailLabel: 'E-mail',
  sendCode: 'Send code',
  formatCodeInstruction: (email: string) =>
    `Enter the 6 digits we sent to ${email}. Deletion cannot be undone.`,
  codeLabel: 'Code',
  deleteAccount: 'Delete my account',
  restart: 'Ask for a new code',
  deleted:
    'Every device was signed out. Signing in again with the same address creates a new, empty account.',
  noAccount: 'No account uses this e-mail address.',
  privacyPolicy: 'Privacy policy',
  errors: {
    invalidEmail: 'Enter an address such as name@example.com.',
    invalidCode: 'That code is wrong or has expired.',
    rateLimited: 'Too many attempts. Try again later.',
    mailUnavailable: 'The e-mail could not be sent. Try again in a moment.',
  },
};

const TEXTS: Record<Language, typeof ENGLISH_TEXT> = {
  en: ENGLISH_TEXT,
  'pt-BR': {
    titles: {
      email: 'Excluir sua conta Vaivém',
      code: 'Confira seu e-mail',
      deleted: 'Sua conta foi excluída',
      noAccount: 'Não há nada para excluir',
    },
    introduction:
      'Você não precisa do app. Enviamos um código por e-mail para confirmar que a conta é sua.',
    consequences: [
      'Excluídos na hora: seu perfil, endereço de embarque, linhas favoritas, aparelhos e preferências.',
      'Mantidos pela operadora: suas faturas, e suas ocorrências sem o seu nome nem o texto.',
      'Excluir a conta não cancela faturas em aberto.',
    ],
    emailLabel: 'E-mail',
    sendCode: 'Enviar código',
    formatCodeInstruction: email =>
      `Digite os 6 dígitos que enviamos para ${email}. Não é possível desfazer a exclusão.`,
    codeLabel: 'Código',
    deleteAccount: 'Excluir minha conta',
    restart: 'Pedir um novo código',
    deleted:
      'Todos os aparelhos foram desconectados. Entrar de novo com o mesmo e-mail cria uma conta nova e vazia.',
    noAccount: 'Nenhuma conta usa este e-mail.',
    privacyPolicy: 'Política de privacidade',
    errors: {
      invalidEmail: 'Digite um e-mail como nome@exemplo.com.',
      invalidCode: 'O código está errado ou expirou.',
      rateLimited: 'Muitas tentativas. Tente de novo mais tarde.',
      mailUnavailable:
        'Não foi possível enviar o e-mail. Tente de novo em instantes.',
    },
  },
};

export type DeletionError = keyof typeof ENGLISH_TEXT.errors;

export type DeletionState =
  | { step: 'email' | 'code'; email: string; error?: DeletionError }
  | { step: 'deleted' | 'noAccount' };

function buildBlocks(state: DeletionState, language: Language): PageBlock[] {
  const text = TEXTS[language];
  switch (state.step) {
    case 'email':
      return [
        { kind: 'paragraph', text: text.introduction },
        { kind: 'list', items: text.consequences },
        {
          kind: 'form',
          action: getPageUrl('delete-account', language),
          field: {
            name: 'email',
            label: text.emailLabel,
            value: state.email,
            error: state.error && text.errors[state.error],
          },
          submitLabel: text.sendCode,
        },
      ];
    case 'code':
      return [
        { kind: 'paragraph', text: text.formatCodeInstruction(state.email) },
        {
          kind: 'form',
          action: getPageUrl('confirm-deletion', language),
          hiddenValues: { email: state.email },
          field: {
            name: 'code',
            label: text.codeLabel,
            error: state.error && text.errors[state.error],
          },
          submitLabel: text.deleteAccount,
          isDestructive: true,
        },
        {
          kind: 'link',
          text: text.restart,
          url: getPageUrl('delete-account', language),
        },
      ];
    default:
      return [{ kind: 'paragraph', text: text[state.step] }];
  }
}

export function renderDeletionPage(
  state: DeletionState,
  language: Language,
  operatorName: string
): string {
  const text = TEXTS[language];
  return renderPage({
    language,
    operatorName,
    title: text.titles[state.step],
    blocks: buildBlocks(state, language),
    footerLinks: [
      { text: text.privacyPolicy, url: getPageUrl('privacy', language) },
      getTranslationLink('delete-account', language),
    ],
  });
}
