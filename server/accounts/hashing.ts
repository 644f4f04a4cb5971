import { hash, verify } from '@node-rs/argon2';

/** Argon2id, for passwords and reset codes. */
export const hashSecret = (secret: string): Promise<string> => hash(secret);

/** It hashes even when nothing is stored, so that an unknown address is refused as slowly as a wrong secret. */
export const secretMatches = (stored: string | null | undefined, typed: string): Promise<boolean> =>
  stored ? verify(stored, typed) : hash(typed).then(() => false);
