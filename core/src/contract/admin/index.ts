export * from './adminContract';
export * from './auditActions';
