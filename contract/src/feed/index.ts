export * from './messages';
export * from './record-type';
export * from './routes';
