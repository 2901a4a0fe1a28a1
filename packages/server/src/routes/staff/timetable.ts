// The staff routes of the timetable.

import type { Route } from '../defineRoute';
import { staffLineRoutes } from './lines';
import { staffServiceRoutes } from './services';
import { staffTripRoutes } from './trips';

export const staffTimetableRoutes: Route[] = [
  ...staffLineRoutes,
  ...staffServiceRoutes,
  ...staffTripRoutes,
];
