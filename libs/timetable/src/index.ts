export * from './distance';
export * from './model';
