export * from './api';
export { openLibrary } from './library';
export type * from './ports';
export { newId } from './store';
