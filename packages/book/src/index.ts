export type * from './book';
export type * from './bookIndex';
export type * from './contents';
export * from './errors';
export * from './pageKey';
export * from './position';
export * from './progress';
