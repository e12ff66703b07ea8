export { isSecure, parseAddress } from './address';
export type * from './api';
export { unlessCancelled } from './download/patience';
export * from './errors';
export { Shelf } from './shelf';
