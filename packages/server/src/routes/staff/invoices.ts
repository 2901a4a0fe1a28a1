import type { Route } from '../defineRoute';

export const staffInvoiceRoutes: Route[] = [];
