// The mail that carries a one-time code.

import type { Language } from '@vaivem/shared';
import type { Tables } from '../../database/schema';
import type { MailMessage } from '../../ports';
import { renderMail } from '../mail/renderMail';

export type CodePurpose = Tables['emailCodes']['purpose'];

export const CODE_LIFETIME_MINUTES = 10;

interface CodeMailText {
  purposes: Record<
    CodePurpose,
    { subject: string; heading: string; instruction: string }
  >;
  validity: string;
  warning: string;
}

const TEXTS: Record<Language, CodeMailText> = {
  en: {
    purposes: {
      sign_in: {
        subject: 'is your Vaivém sign-in code',
        heading: 'Your sign-in code',
        instruction: 'Enter this code in the Vaivém app.',
      },
      delete_account: {
        subject: 'is the code to delete your Vaivém account',
        heading: 'Delete your account',
        instruction:
          'Enter this code on the deletion page. This cannot be undone.',
      },
    },
    validity: `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`,
    warning:
      'Never share it. If you did not ask for it, you can ignore this e-mail.',
  },
  'pt-BR': {
    purposes: {
      sign_in: {
        subject: 'é o seu código de acesso ao Vaivém',
        heading: 'Seu código de acesso',
        instruction: 'Digite este código no app Vaivém.',
      },
      delete_account: {
        subject: 'é o código para excluir sua conta Vaivém',
        heading: 'Excluir sua conta',
        instruction:
          'Digite este código na página de exclusão. Não é possível desfazer.',
      },
    },
    validity: `Ele vale uma única vez e expira em ${CODE_LIFETIME_MINUTES} minutos.`,
    warning:
      'Não o compartilhe. Se você não pediu este código, ignore este e-mail.',
  },
};

export interface CodeRecipient {
  email: string;
  purpose: CodePurpose;
  language: Language;
}

export function renderCodeMail(
  { email, purpose, language }: CodeRecipient,
  code: string,
  operatorName: string
): MailMessage {
  const { purposes, validity, warning } = TEXTS[language];
  const { subject, heading, instruction } = purposes[purpose];
  return renderMail({
    to: email,
    subject: `${code} ${subject}`,
    language,
    operatorName,
    blocks: [
      { kind: 'heading', text: heading },
      { kind: 'paragraph', text: instruction },
      { kind: 'code', text: code },
      { kind: 'note', text: validity },
      { kind: 'note', text: warning },
    ],
  });
}
