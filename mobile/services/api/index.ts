export { CallError, messageOf } from './CallError';
export { queryClient, readKey, readsOf, refresh, refreshEverything } from './cache';
export { call } from './call';
export { absoluteUrl, privatePhotoSource, uploadFile } from './files';
export { showFailure } from './formErrors';
export { usePagedRead, useRead, type PagedRead } from './reads';
export { requireOnline, useWrite, writesThatChange, type Write, type WriteOptions } from './writes';
