export * from './reportTransitions';
export * from './review';
