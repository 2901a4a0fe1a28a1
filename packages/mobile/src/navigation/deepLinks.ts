// Turns `vaivem://<section>` and `vaivem://<section>/<id>` into navigation
// actions. Any app can send a link, so everything else is ignored.

import { CommonActions, type NavigationAction } from '@react-navigation/native';
import { idSchema } from '@vaivem/shared';
import type { StackRoutes, TabRoutes } from './types';

// `URL` is only partly implemented on the phone.
const LINK_PATTERN = /^vaivem:\/\/([a-z]+)(?:\/([^/?#]+))?\/?(?:[?#].*)?$/;

type LinkSection = {
  [Screen in keyof StackRoutes]: {
    name: string;
    tab: keyof TabRoutes;
    screen: Screen;
    idParameter: keyof StackRoutes[Screen];
  };
}[keyof StackRoutes];

const LINK_SECTIONS: LinkSection[] = [
  {
    name: 'announcements',
    tab: 'Announcements',
    screen: 'AnnouncementDetail',
    idParameter: 'announcementId',
  },
  {
    name: 'incidents',
    tab: 'Incidents',
    screen: 'IncidentDetail',
    idParameter: 'incidentId',
  },
  { name: 'lines', tab: 'Lines', screen: 'LineDetail', idParameter: 'lineId' },
  { name: 'trips', tab: 'Board', screen: 'TripDetail', idParameter: 'tripId' },
];

export function parseDeepLink(url: string): NavigationAction | null {
  const [, sectionName, id] = LINK_PATTERN.exec(url.toLowerCase()) ?? [];
  const section = LINK_SECTIONS.find(({ name }) => name === sectionName);
  if (!section) return null;
  if (id === undefined) {
    return CommonActions.navigate(
      'Tabs',
      { screen: section.tab },
      { pop: true }
    );
  }
  if (!idSchema.safeParse(id).success) return null;
  return CommonActions.navigate(section.screen, { [section.idParameter]: id });
}
