// Every route of the server.

import { accountRoutes } from './account';
import { announcementRoutes } from './announcements';
import { authRoutes } from './auth';
import type { Route } from './defineRoute';
import { favoriteRoutes } from './favorites';
import { incidentRoutes } from './incidents';
import { invoiceRoutes } from './invoices';
import { createOpenApiRoute } from './openapi';
import { pageRoutes } from './pages';
import { staffAnnouncementRoutes } from './staff/announcements';
import { staffIncidentRoutes } from './staff/incidents';
import { staffInvoiceRoutes } from './staff/invoices';
import { staffLineRoutes } from './staff/lines';
import { staffServiceRoutes } from './staff/services';
import { staffTripRoutes } from './staff/trips';
import { systemRoutes } from './system';
import { timetableRoutes } from './timetable';

const resourceRoutes: Route[] = [
  ...systemRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...timetableRoutes,
  ...favoriteRoutes,
  ...incidentRoutes,
  ...announcementRoutes,
  ...invoiceRoutes,
  ...pageRoutes,
  ...staffLineRoutes,
  ...staffServiceRoutes,
  ...staffTripRoutes,
  ...staffIncidentRoutes,
  ...staffAnnouncementRoutes,
  ...staffInvoiceRoutes,
];

export const routes: Route[] = [
  ...resourceRoutes,
  createOpenApiRoute(resourceRoutes),
];
