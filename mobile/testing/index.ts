export { fill, followLink, goOffline, goOnline, openApp, openTab, restartApp, tap } from './app';
export { device } from './mocks/device';
export { serverForThisFile } from './server';
