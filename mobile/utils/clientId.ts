import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** An id for a record that the app names itself. Hermes has no `crypto` of its own for uuid to use. */
export const newClientId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
