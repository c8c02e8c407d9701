export * from './chunks';
export * from './manifest';
