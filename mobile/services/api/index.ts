export { CallError, messageOf } from './CallError';
export { queryClient, readKey, readsOf, refresh, refreshEverything } from './cache';
export { call } from './call';
export type { LocalFile } from './filePart';
export { absoluteUrl, photoSource, privatePhotoSource, uploadFile, type PhotoSource } from './files';
export { showFailure } from './formErrors';
export { usePagedRead, useRead, type PagedRead, type ReadOptions } from './reads';
export { serverUrl } from './serverUrl';
export { requireOnline, useWrite, type Write, type WriteOptions } from './writes';
