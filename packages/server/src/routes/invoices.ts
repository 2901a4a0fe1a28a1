import type { Route } from './defineRoute';

export const invoiceRoutes: Route[] = [];
