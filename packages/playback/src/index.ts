export type * from './api';
export { MINUTE_STEPS } from './moves';
export { createPlayer } from './player';
export * from './ports';
export * from './progress';
export { SLEEP_MINUTES } from './sleep';
export * from './speed';
export { voicesForBook } from './voices';
