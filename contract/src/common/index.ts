export * from './calendar-date';
export * from './clock-error';
export * from './duration';
export * from './schemas';
export * from './text';
