export * from './emoji';
export * from './locale';
export * from './profile';
