export * from './signInCode';
