import type { Route } from './defineRoute';

export const pageRoutes: Route[] = [];
