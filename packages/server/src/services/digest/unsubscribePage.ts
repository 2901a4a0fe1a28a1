// The page behind the digest's unsubscribe link.

import type { Language } from '@vaivem/shared';
import { renderPage, type PageBlock } from '../pages/renderPage';
import type { Subscriber } from './unsubscribe';

interface PageText {
  title: string;
  explanation: string;
  submitLabel?: string;
}

type PageState = 'subscribed' | 'unsubscribed' | 'invalidLink';

const TEXTS: Record<Language, Record<PageState, PageText>> = {
  en: {
    subscribed: {
      title: 'Stop the daily summary?',
      explanation:
        'You will no longer get announcements by e-mail. They stay in the Vaivém app.',
      submitLabel: 'Unsubscribe',
    },
    unsubscribed: {
      title: 'You are unsubscribed',
      explanation:
        'To get the daily summary again, switch it on in the app under Profile, Communication.',
    },
    invalidLink: {
      title: 'This link is not valid',
      explanation:
        'You can switch the daily summary off in the app under Profile, Communication.',
    },
  },
  'pt-BR': {
    subscribed: {
      title: 'Parar o resumo diário?',
      explanation:
        'Você deixará de receber os avisos por e-mail. Eles continuam no app Vaivém.',
      submitLabel: 'Cancelar inscrição',
    },
    unsubscribed: {
      title: 'Inscrição cancelada',
      explanation:
        'Para voltar a receber o resumo diário, ative-o no app em Perfil, Comunicação.',
    },
    invalidLink: {
      title: 'Este link não é válido',
      explanation:
        'Você pode desativar o resumo diário no app em Perfil, Comunicação.',
    },
  },
};

function getPageState(subscriber: Subscriber | undefined): PageState {
  if (!subscriber) return 'invalidLink';
  return subscriber.emailDigest ? 'subscribed' : 'unsubscribed';
}

export function renderUnsubscribePage(
  subscriber: Subscriber | undefined,
  language: Language,
  operatorName: string
): string {
  const { title, explanation, submitLabel } =
    TEXTS[language][getPageState(subscriber)];
  const blocks: PageBlock[] = [{ kind: 'paragraph', text: explanation }];
  if (submitLabel) blocks.push({ kind: 'form', submitLabel });
  return renderPage({ language, operatorName, title, blocks });
}
