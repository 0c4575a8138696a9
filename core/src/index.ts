export * from './contract';
export * from './history';
export * from './messages';
export * from './rules';
