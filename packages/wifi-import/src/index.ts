export type * from './api';
export { IDLE_MINUTES } from './protocol';
export { createReceiver, refusal } from './receiver';
