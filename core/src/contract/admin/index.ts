export * from './adminContract';
