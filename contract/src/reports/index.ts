export * from './report';
export * from './routes';
