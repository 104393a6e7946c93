export * from './activity';
export * from './establishments';
export * from './groups';
export * from './routes';
export * from './staff-import';
export * from './users';
