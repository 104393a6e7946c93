export * from './command';
export * from './error';
export * from './route';
