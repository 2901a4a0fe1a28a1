// Texts of the announcement history, the banner and the push offer.

import { defineTranslations } from '../defineTranslations';

export const announcements = defineTranslations(
  {
    categories: {
      all: 'All',
      delay: 'Delay',
      route_change: 'Route change',
      holiday: 'Holiday',
      general: 'General',
    },
    categoryFilter: 'Category',
    sections: { today: 'Today', earlier: 'Earlier' },
    markAllRead: 'Mark all read',
    markedAllRead: 'All announcements marked as read',
    spokenUnread: 'Unread',
    spokenMoreLines: 'and {{count}} more',
    empty: {
      title: 'No announcements yet',
      message:
        'Delays, route changes and holiday timetables appear here as soon as the operator publishes them.',
    },
    emptyCategory: {
      delay: 'No delays announced',
      route_change: 'No route changes announced',
      holiday: 'No holiday changes announced',
      general: 'No general announcements',
      action: 'Show all',
    },
    detail: {
      title: 'Announcement',
      affectedLines: 'Affected lines',
      allLines: 'Applies to all lines',
    },
    recent: 'Recent announcements',
    banner: { label: 'New announcement', dismiss: 'Dismiss' },
    pushOffer: {
      title: 'Know before you leave',
      message:
        'Get notified of delays, route changes and other news about your lines.',
      summary: 'Get news about your lines?',
      accept: 'Notify me',
      decline: 'Not now',
      enabled: 'Notifications are on. You can adjust them in Profile.',
      denied:
        'Notifications are blocked on this phone. Announcements still appear in the app.',
    },
  },
  {
    categories: {
      all: 'Todos',
      delay: 'Atraso',
      route_change: 'Mudança de rota',
      holiday: 'Feriado',
      general: 'Geral',
    },
    categoryFilter: 'Categoria',
    sections: { today: 'Hoje', earlier: 'Anteriores' },
    markAllRead: 'Marcar tudo como lido',
    markedAllRead: 'Todos os avisos foram marcados como lidos',
    spokenUnread: 'Não lido',
    spokenMoreLines: 'e mais {{count}}',
    empty: {
      title: 'Nenhum aviso ainda',
      message:
        'Atrasos, mudanças de rota e horários de feriado aparecem aqui assim que a operadora publicar.',
    },
    emptyCategory: {
      delay: 'Nenhum aviso de atraso',
      route_change: 'Nenhum aviso de mudança de rota',
      holiday: 'Nenhum aviso de feriado',
      general: 'Nenhum aviso geral',
      action: 'Mostrar todos',
    },
    detail: {
      title: 'Aviso',
      affectedLines: 'Linhas afetadas',
      allLines: 'Vale para todas as linhas',
    },
    recent: 'Avisos recentes',
    banner: { label: 'Novo aviso', dismiss: 'Dispensar' },
    pushOffer: {
      title: 'Saiba antes de sair',
      message:
        'Receba notificações de atrasos e outros avisos das suas linhas.',
      summary: 'Receber avisos das suas linhas?',
      accept: 'Quero receber',
      decline: 'Agora não',
      enabled: 'Notificações ativadas. Você pode ajustá-las no Perfil.',
      denied:
        'As notificações estão bloqueadas neste celular. Os avisos continuam aparecendo no app.',
    },
  }
);
