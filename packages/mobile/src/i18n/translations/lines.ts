// Texts of the line list and the line detail.

import { defineTranslations } from '../defineTranslations';

export const lines = defineTranslations(
  {
    search: 'Search by code or neighbourhood',
    sections: {
      favorites: 'My lines',
      others: 'Other lines',
      all: 'All lines',
    },
    noMatch: {
      title: 'No line matches “{{query}}”',
      message: 'Try a line code, a stop, a street or a neighbourhood.',
    },
    empty: {
      title: 'No lines yet',
      message: 'They appear here once the operator publishes them.',
    },
    status: {
      normal: 'Normal',
      delayed: 'Delayed',
      suspended: 'Suspended',
      altered: 'Altered',
    },
    star: 'Star line {{code}}',
    removed: 'Line {{code}} removed from My lines',
    title: 'Line {{code}}',
    noTrips: 'No trips scheduled',
    running: 'Running now',
    runningTrip: '{{time}} to {{destination}}',
    stopCount_one: '{{count}} stop',
    stopCount_other: '{{count}} stops',
    timesForTrip: 'times for the {{time}} trip',
    offsets: 'minutes after departure',
    spokenOffset_one: '{{count}} minute after departure',
    spokenOffset_other: '{{count}} minutes after departure',
    noStops: 'This line has no stops in this direction.',
    viewTrip: 'View trip',
    chooseStopHint: 'Tap a stop to make it yours.',
    ownStop: {
      action: 'Make this my stop',
      outbound: 'The board will count down to this stop on your way out.',
      return: 'The board will count down to this stop on your way back.',
      saved: '{{stop}} is now your stop',
    },
  },
  {
    search: 'Buscar por código ou bairro',
    sections: {
      favorites: 'Minhas linhas',
      others: 'Outras linhas',
      all: 'Todas as linhas',
    },
    noMatch: {
      title: 'Nenhuma linha para “{{query}}”',
      message: 'Tente um código de linha, ponto, rua ou bairro.',
    },
    empty: {
      title: 'Ainda não há linhas',
      message: 'Elas aparecem aqui quando a operadora as publicar.',
    },
    status: {
      normal: 'Normal',
      delayed: 'Com atraso',
      suspended: 'Suspensa',
      altered: 'Alterada',
    },
    star: 'Favoritar a linha {{code}}',
    removed: 'Linha {{code}} removida de Minhas linhas',
    title: 'Linha {{code}}',
    noTrips: 'Sem viagens programadas',
    running: 'Em viagem agora',
    runningTrip: '{{time}} para {{destination}}',
    stopCount_one: '{{count}} ponto',
    stopCount_other: '{{count}} pontos',
    timesForTrip: 'horários da viagem das {{time}}',
    offsets: 'minutos após a partida',
    spokenOffset_one: '{{count}} minuto após a partida',
    spokenOffset_other: '{{count}} minutos após a partida',
    noStops: 'Esta linha não tem pontos neste sentido.',
    viewTrip: 'Ver viagem',
    chooseStopHint: 'Toque em um ponto para torná-lo seu.',
    ownStop: {
      action: 'Tornar meu ponto',
      outbound: 'Na ida, o painel fará a contagem até este ponto.',
      return: 'Na volta, o painel fará a contagem até este ponto.',
      saved: '{{stop}} agora é o seu ponto',
    },
  }
);
