export * from './file-type';
export * from './photo-size';
export * from './routes';
export * from './schemas';
