export { bookRoot, detectFile, findBooks, HEAD_BYTES, isMacLeftover } from './detect';
export { readBook, READER_VERSION } from './readBook';
export * from './source';
