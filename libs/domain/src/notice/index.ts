export * from './eventNotice';
export * from './validateEventNotice';
