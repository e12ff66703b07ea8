export { isSecure, parseAddress } from './address';
export * from './download';
export * from './errors';
export * from './session';
export * from './shelf';
