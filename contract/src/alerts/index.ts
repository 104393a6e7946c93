export * from './alert';
export * from './duty';
export * from './routes';
