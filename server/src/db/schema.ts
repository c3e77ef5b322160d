export * from './schema/accounts';
export * from './schema/content';
export * from './schema/records';
