export { messageOf } from './CallError';
