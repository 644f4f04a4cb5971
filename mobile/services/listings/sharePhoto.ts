export { openPrivateFile as sharePhoto } from '../documents/openPrivateFile';
