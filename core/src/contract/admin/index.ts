export * from './adminContract';
export * from './auditActions';
export * from './funding';
