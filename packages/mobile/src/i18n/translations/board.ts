// Texts of the departures board and the "Your next bus" card.

import { defineTranslations } from '../defineTranslations';

export const board = defineTranslations(
  {
    filter: { label: 'Lines shown', favorites: 'My lines', all: 'All' },
    departures: 'Departures',
    freshness: { live: 'Live', updating: 'Updating', stale: 'Offline' },
    empty: 'No departures in the next 12 hours.',
    nextDeparture: 'Next departure: {{time}}, line {{code}}.',
    noFavorites: {
      title: 'You have no starred lines yet.',
      action: 'Show all lines',
    },
    starPrompt: 'Star your lines for quick access',
    chooseStop: 'Choose your stop to see your next bus',
    chooseStopAgain: '{{stop}} is no longer served. Choose your stop again',
    nextBus: {
      title: 'Your next bus',
      atStop: 'At your stop {{time}}',
      leavesAt: 'Leaves {{stop}} at {{time}}',
      passed: 'Passed {{stop}}',
      startsHere: 'The trip starts at your stop',
      stopsAway_one: '{{count}} stop away',
      stopsAway_other: '{{count}} stops away',
      following: 'Following bus: {{time}}',
      cancelled: 'Your {{time}} bus is cancelled.',
      suspended: 'Line {{code}} is suspended.',
      none: 'No trips are scheduled at your stop.',
    },
  },
  {
    filter: {
      label: 'Linhas exibidas',
      favorites: 'Minhas linhas',
      all: 'Todas',
    },
    departures: 'Partidas',
    freshness: {
      live: 'Ao vivo',
      updating: 'Atualizando',
      stale: 'Sem conexão',
    },
    empty: 'Nenhuma partida nas próximas 12 horas.',
    nextDeparture: 'Próxima partida: {{time}}, linha {{code}}.',
    noFavorites: {
      title: 'Você ainda não tem linhas favoritas.',
      action: 'Ver todas as linhas',
    },
    starPrompt: 'Favorite suas linhas para acesso rápido',
    chooseStop: 'Escolha seu ponto para ver o próximo ônibus',
    chooseStopAgain: '{{stop}} saiu do itinerário. Escolha seu ponto de novo',
    nextBus: {
      title: 'Seu próximo ônibus',
      atStop: 'No seu ponto {{time}}',
      leavesAt: 'Sai de {{stop}} às {{time}}',
      passed: 'Passou por {{stop}}',
      startsHere: 'A viagem começa no seu ponto',
      stopsAway_one: 'a {{count}} ponto',
      stopsAway_other: 'a {{count}} pontos',
      following: 'Ônibus seguinte: {{time}}',
      cancelled: 'Seu ônibus de {{time}} foi cancelado.',
      suspended: 'A linha {{code}} está suspensa.',
      none: 'Não há viagens programadas no seu ponto.',
    },
  }
);
