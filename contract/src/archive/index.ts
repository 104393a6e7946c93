export * from './link';
export * from './manifest';
export * from './routes';
export * from './series';
