export * from './emitter';
export * from './queue';
export * from './report';
export * from './storage';
export * from './unescaped';
