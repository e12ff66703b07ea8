export * from './emitter';
export * from './groupBy';
export * from './queue';
export * from './report';
export * from './storage';
export * from './unescaped';
