/** An answer other than success, in words meant for the person who asked. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

/** A 400 about one field, named by its dotted path. */
export const invalid = (field: string, message: string, code = 'invalid'): Refusal =>
  new Refusal(400, code, message, { [field]: message });

export const forbidden = (message: string, code = 'forbidden'): Refusal => new Refusal(403, code, message);

/** `what` completes "We can't find …". */
export const notFound = (what: string): Refusal => new Refusal(404, 'not_found', `We can't find ${what}`);

export const conflict = (code: string, message: string): Refusal => new Refusal(409, code, message);

export const tooLarge = (message: string): Refusal => new Refusal(413, 'too_large', message);

/** A fault that the operator can mend, printed without a stack. */
export class OperatorError extends Error {}

/** The embedded database is held by another process. */
export class FolderInUse extends OperatorError {}
