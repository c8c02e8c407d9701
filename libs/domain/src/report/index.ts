export * from './lifetime';
export * from './location';
export * from './quota';
export * from './report';
export * from './reportInput';
export * from './score';
export * from './vote';
