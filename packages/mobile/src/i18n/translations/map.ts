// Texts of the stop map.

import { defineTranslations } from '../defineTranslations';

export const map = defineTranslations(
  {
    title: 'Map',
    label: 'Map of the stops',
    note: 'Points are approximate. The line only joins the stops in order and is not the real route.',
    mappedCount: '{{mappedCount}} of {{stopCount}} stops mapped',
    fitLine: 'Show the whole line',
    showLocation: 'Show my location',
    location: 'Your approximate location',
    locationDenied: 'Location is off for Vaivém. The map works without it.',
    locationUnavailable: "We couldn't find your location.",
    unavailable: 'The map is unavailable',
    noMappedStops: 'No stop is on the map yet',
    useList: 'The list has every stop, in order.',
  },
  {
    title: 'Mapa',
    label: 'Mapa dos pontos',
    note: 'Os pontos são aproximados. A linha apenas liga os pontos em ordem e não é o trajeto real.',
    mappedCount: '{{mappedCount}} de {{stopCount}} pontos no mapa',
    fitLine: 'Ver a linha inteira',
    showLocation: 'Mostrar minha localização',
    location: 'Sua localização aproximada',
    locationDenied:
      'A localização está desativada para o Vaivém. O mapa funciona sem ela.',
    locationUnavailable: 'Não foi possível encontrar sua localização.',
    unavailable: 'O mapa está indisponível',
    noMappedStops: 'Nenhum ponto está no mapa ainda',
    useList: 'A lista traz todos os pontos, em ordem.',
  }
);
