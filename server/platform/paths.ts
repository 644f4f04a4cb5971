import { join } from 'node:path';

/** A path inside the installed package. This file and the built bundle both lie two folders below its root. */
export const packagePath = (...parts: string[]): string => join(import.meta.dirname, '..', '..', ...parts);
