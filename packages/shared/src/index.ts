// The contract between the app and the server: schemas and pure rules.

export * from './rules/announcements';
export * from './rules/board';
export * from './rules/countdown';
export * from './rules/invoices';
export * from './rules/phone';
export * from './rules/reconnection';
export * from './rules/text';
export * from './rules/time';
export * from './rules/trips';
export * from './schemas/account';
export * from './schemas/announcements';
export * from './schemas/auth';
export * from './schemas/common';
export * from './schemas/events';
export * from './schemas/incidents';
export * from './schemas/invoices';
export * from './schemas/lines';
export * from './schemas/operator';
export * from './schemas/timetable';
export * from './schemas/trips';
