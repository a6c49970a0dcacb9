export * from './colors';
export * from './controls';
export * from './shadows';
export * from './shapes';
export * from './spacing';
export * from './typography';
