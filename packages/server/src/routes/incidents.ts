import type { Route } from './defineRoute';

export const incidentRoutes: Route[] = [];
