import type { Route } from './defineRoute';

export const timetableRoutes: Route[] = [];
