export * from './crash-reports';
export * from './restore';
export * from './routes';
