// Texts of Security, sign-out and account deletion.

import { defineTranslations } from '../defineTranslations';

export const security = defineTranslations(
  {
    title: 'Security',
    deviceCount_one: '{{count}} signed-in device',
    deviceCount_other: '{{count}} signed-in devices',
    sessions: {
      title: 'Signed-in sessions',
      thisDevice: 'This device',
      unknownDevice: 'Unknown device',
      activeNow: 'Active now',
      methods: { email: 'e-mail code', google: 'Google' },
    },
    signOut: {
      action: 'Sign out',
      title: 'Sign out of this device?',
      message: 'Your starred lines and boarding stop stay in your account.',
      localOnly:
        "Signed out here, but we couldn't reach the server. End this session in Security when you next sign in.",
    },
    unsentReports_one:
      'A report or reply on this device has not been sent yet and will be erased.',
    unsentReports_other:
      '{{count}} reports or replies on this device have not been sent yet and will be erased.',
    endSession: {
      spokenAction: 'Sign out of {{device}}',
      title: 'Sign out of {{device}}?',
      message: 'That device will have to sign in again.',
      done: 'Signed out of {{device}}',
    },
    endAll: {
      action: 'Sign out of all sessions',
      title: 'Sign out of all sessions?',
      message: 'Every device, this one included, will have to sign in again.',
      confirm: 'Sign out everywhere',
      done: 'Signed out of all sessions',
    },
    dataSection: 'Your data',
    export: {
      action: 'Get a copy of my data',
      hint: 'Sent to your e-mail',
      message:
        'We will send {{email}} a JSON file with your profile, preferences, starred lines, devices, reports and invoices.',
      confirm: 'Send the copy',
      done: 'Your copy is on its way. Check your e-mail.',
    },
    deletion: {
      action: 'Delete account',
      summary:
        'Deleting removes your profile, starred lines, devices and preferences. The operator keeps your invoices, and your reports without your name or their text.',
      title: 'Delete your account?',
      message: 'This takes effect at once and cannot be undone.',
      removedTitle: 'Deleted',
      removed: 'Your profile, address, starred lines, devices and preferences.',
      keptTitle: 'Kept by the operator',
      kept: 'Your invoices, and your reports without your name or their text.',
      unpaid_one:
        'You have an unpaid invoice. Deleting your account does not cancel it.',
      unpaid_other:
        'You have {{count}} unpaid invoices. Deleting your account does not cancel them.',
      confirm: 'Delete my account',
      done: 'Your account was deleted',
    },
  },
  {
    title: 'Segurança',
    deviceCount_one: '{{count}} aparelho conectado',
    deviceCount_other: '{{count}} aparelhos conectados',
    sessions: {
      title: 'Sessões ativas',
      thisDevice: 'Este aparelho',
      unknownDevice: 'Aparelho desconhecido',
      activeNow: 'Ativo agora',
      methods: { email: 'código por e-mail', google: 'Google' },
    },
    signOut: {
      action: 'Sair',
      title: 'Sair deste aparelho?',
      message:
        'Suas linhas favoritas e seu ponto de embarque continuam na sua conta.',
      localOnly:
        'Você saiu daqui, mas o servidor não respondeu. Encerre esta sessão em Segurança quando entrar de novo.',
    },
    unsentReports_one:
      'Um relato ou resposta neste aparelho ainda não foi enviado e será apagado.',
    unsentReports_other:
      '{{count}} relatos ou respostas neste aparelho ainda não foram enviados e serão apagados.',
    endSession: {
      spokenAction: 'Sair de {{device}}',
      title: 'Sair de {{device}}?',
      message: 'Será preciso entrar de novo nesse aparelho.',
      done: 'Sessão encerrada em {{device}}',
    },
    endAll: {
      action: 'Sair de todas as sessões',
      title: 'Sair de todas as sessões?',
      message:
        'Será preciso entrar de novo em todos os aparelhos, inclusive neste.',
      confirm: 'Sair de todas',
      done: 'Todas as sessões foram encerradas',
    },
    dataSection: 'Seus dados',
    export: {
      action: 'Receber uma cópia dos meus dados',
      hint: 'Enviada para o seu e-mail',
      message:
        'Vamos enviar para {{email}} um arquivo JSON com seu perfil, preferências, linhas favoritas, aparelhos, ocorrências e faturas.',
      confirm: 'Enviar a cópia',
      done: 'Sua cópia está a caminho. Confira seu e-mail.',
    },
    deletion: {
      action: 'Excluir conta',
      summary:
        'A exclusão remove seu perfil, linhas favoritas, aparelhos e preferências. A operadora mantém suas faturas, e suas ocorrências sem o seu nome nem o texto.',
      title: 'Excluir sua conta?',
      message: 'A exclusão é imediata e não pode ser desfeita.',
      removedTitle: 'O que é excluído',
      removed:
        'Seu perfil, endereço, linhas favoritas, aparelhos e preferências.',
      keptTitle: 'O que a operadora mantém',
      kept: 'Suas faturas, e suas ocorrências sem o seu nome nem o texto.',
      unpaid_one:
        'Você tem uma fatura não paga. Excluir a conta não a cancela.',
      unpaid_other:
        'Você tem {{count}} faturas não pagas. Excluir a conta não as cancela.',
      confirm: 'Excluir minha conta',
      done: 'Sua conta foi excluída',
    },
  }
);
