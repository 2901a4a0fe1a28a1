import type { Route } from '../defineRoute';

export const staffAnnouncementRoutes: Route[] = [];
