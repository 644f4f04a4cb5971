export { fill, openTab, see, seeNo, shown, tap } from './actions';
export { checkScreen } from './checkScreen';
export { siteForThisFile, type Site } from './site';
