import type { Route } from './defineRoute';

export const announcementRoutes: Route[] = [];
