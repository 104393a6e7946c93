export * from './record';
export * from './room-page';
export * from './routes';
export * from './signalling';
