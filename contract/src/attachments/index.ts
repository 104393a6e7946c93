export * from './file-type';
export * from './identity';
export * from './limits';
export * from './photo-size';
export * from './routes';
export * from './schemas';
