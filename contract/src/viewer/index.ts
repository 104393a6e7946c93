export * from './formatting';
export * from './key-image';
export * from './measurement';
export * from './page-protocol';
export * from './routes';
export * from './segment-list';
export * from './windowing';
