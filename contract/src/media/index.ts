export * from './routes';
export * from './signed-url';
