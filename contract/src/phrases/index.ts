export * from './phrase';
export * from './routes';
