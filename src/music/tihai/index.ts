export * from './analysis';
export * from './construction';
export * from './repair';
export * from './writing';
