export * from './callables';
export * from './collections';
export * from './documentId';
export * from './refusal';
export * from './retention';
