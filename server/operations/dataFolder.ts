import { access, constants, mkdir } from 'node:fs/promises';
import { OperatorError } from '../platform/refusal';

/** Makes `DATA_DIR`, or says why it can't be used, before anything else trips over it. */
export async function prepareDataFolder(folder: string): Promise<void> {
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await access(folder, constants.W_OK);
  } catch (error) {
    throw new OperatorError(
      `DATA_DIR must be a folder that this user can write to, and ${folder} is not (${(error as NodeJS.ErrnoException).code}).`,
    );
  }
}
