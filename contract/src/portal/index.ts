export * from './administration';
export * from './routes';
export * from './schemas';
