export * from './identity';
export * from './routes';
export * from './schemas';
