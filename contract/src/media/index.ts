export * from './routes';
export * from './signed-url';
export * from './upload';
