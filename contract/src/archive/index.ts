export * from './manifest';
export * from './routes';
