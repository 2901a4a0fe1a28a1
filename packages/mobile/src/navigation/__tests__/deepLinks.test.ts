import { parseDeepLink } from '../deepLinks';

const ID = '0b9c3a52-7c1e-4f0a-9d57-2f6a8e41c3d9';

test.each([
  [
    `vaivem://announcements/${ID}`,
    'AnnouncementDetail',
    { announcementId: ID },
  ],
  [`vaivem://incidents/${ID}`, 'IncidentDetail', { incidentId: ID }],
  [`vaivem://lines/${ID}`, 'LineDetail', { lineId: ID }],
  [`vaivem://trips/${ID}`, 'TripDetail', { tripId: ID }],
  [`vaivem://trips/${ID}/?tripId=other`, 'TripDetail', { tripId: ID }],
  [`vaivem://trips/${ID}`.toUpperCase(), 'TripDetail', { tripId: ID }],
  ['vaivem://announcements', 'Tabs', { screen: 'Announcements' }],
])('%s opens %s', (url, name, params) => {
  expect(parseDeepLink(url)?.payload).toEqual(
    expect.objectContaining({ name, params })
  );
});

test.each([
  'vaivem://',
  'vaivem://lines/12',
  'vaivem://trips/..%2Fme',
  `vaivem://trips/${ID}/stops`,
  `vaivem://invoices/${ID}`,
  `https://example.com/lines/${ID}`,
])('%s is ignored', url => {
  expect(parseDeepLink(url)).toBeNull();
});
