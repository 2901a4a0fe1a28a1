import type { Route } from '../defineRoute';

export const staffIncidentRoutes: Route[] = [];
