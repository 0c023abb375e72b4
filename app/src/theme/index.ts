export * from './metrics';
export * from './motion';
export * from './palette';
export * from './shadows';
export * from './typography';
