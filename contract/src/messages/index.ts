export * from './conversation';
export * from './message';
export * from './routes';
export * from './voice-note';
