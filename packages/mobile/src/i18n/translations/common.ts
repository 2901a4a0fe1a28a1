// Texts that several areas share.

import { defineTranslations } from '../defineTranslations';

export const common = defineTranslations(
  {
    tabs: {
      board: 'Board',
      lines: 'Lines',
      incidents: 'Incidents',
      announcements: 'Announcements',
      spokenBadge: '{{tab}}, {{count}} unread',
    },
    header: {
      finance: 'Finance',
      financeOverdue: 'Finance, an invoice is overdue',
      profile: 'Profile',
    },
    actions: {
      back: 'Back',
      cancel: 'Cancel',
      close: 'Close',
      clearSearch: 'Clear search',
      retry: 'Retry',
      save: 'Save',
      undo: 'Undo',
    },
    days: { today: 'today', tomorrow: 'tomorrow', yesterday: 'yesterday' },
    loading: 'Loading',
    lastUpdated: 'Last updated {{time}}',
    spokenLine: 'Line {{code}}',
    loadFailed: {
      olderPage: "We couldn't load older items.",
      title: "We couldn't load this",
      message: 'Check your connection and try again.',
    },
    notFound: {
      title: 'This is no longer available',
      message: 'The operator may have removed it.',
    },
    errors: {
      network: 'No connection. Check your signal and try again.',
      rateLimited: 'Try again later',
      unexpected: 'Something went wrong. Try again in a moment.',
    },
    crash: {
      title: 'Something went wrong',
      message: 'Your starred lines and unsent reports are safe.',
    },
  },
  {
    tabs: {
      board: 'Painel',
      lines: 'Linhas',
      incidents: 'Ocorrências',
      announcements: 'Avisos',
      spokenBadge: '{{tab}}, {{count}} por ler',
    },
    header: {
      finance: 'Financeiro',
      financeOverdue: 'Financeiro, há uma fatura vencida',
      profile: 'Perfil',
    },
    actions: {
      back: 'Voltar',
      cancel: 'Cancelar',
      close: 'Fechar',
      clearSearch: 'Limpar busca',
      retry: 'Tentar de novo',
      save: 'Salvar',
      undo: 'Desfazer',
    },
    days: { today: 'hoje', tomorrow: 'amanhã', yesterday: 'ontem' },
    loading: 'Carregando',
    lastUpdated: 'Última atualização: {{time}}',
    spokenLine: 'Linha {{code}}',
    loadFailed: {
      olderPage: 'Não foi possível carregar os itens mais antigos.',
      title: 'Não foi possível carregar',
      message: 'Verifique sua conexão e tente de novo.',
    },
    notFound: {
      title: 'Isto não está mais disponível',
      message: 'A operadora pode ter removido este item.',
    },
    errors: {
      network: 'Sem conexão. Verifique o sinal e tente de novo.',
      rateLimited: 'Tente novamente mais tarde',
      unexpected: 'Algo deu errado. Tente de novo em instantes.',
    },
    crash: {
      title: 'Algo deu errado',
      message:
        'Suas linhas favoritas e seus relatos não enviados estão guardados.',
    },
  }
);
