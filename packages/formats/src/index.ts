export { BookFinder, bookRoot, detectFile, findBooks, HEAD_BYTES } from './detect';
export { Listing } from './listing';
export { isMacLeftover } from './paths';
export { readBook, READER_VERSION } from './readBook';
export * from './source';
