export * from './dermatology';
export * from './new-request';
export * from './permissions';
export * from './record';
export * from './reply';
export * from './routes';
export * from './state-machine';
export * from './stroke';
