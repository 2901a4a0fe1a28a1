import type { Route } from '../defineRoute';

export const staffTimetableRoutes: Route[] = [];
