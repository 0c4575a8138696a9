export * from './amounts';
export * from './filters';
export * from './labels';
export * from './timeline';
