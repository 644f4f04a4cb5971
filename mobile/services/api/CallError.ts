import type { Failure } from '#domain/fields';
import { shellWording } from '@/constants/shellWording';

/** The one error that calls to the server throw. Its message is fit to show. */
export class CallError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;
  /** The HTTP status, or 0 when no answer came. */
  readonly status: number;

  constructor({ code, message, fields = {} }: Failure, status = 0) {
    super(message);
    this.name = 'CallError';
    this.code = code;
    this.fields = fields;
    this.status = status;
  }

  get isOffline(): boolean {
    return this.code === 'offline';
  }

  /** The record is gone, or is not for this person. */
  get isRefusal(): boolean {
    return this.status === 403 || this.status === 404;
  }
}

export const offlineError = (message: string): CallError => new CallError({ code: 'offline', message });

export const messageOf = (error: unknown): string =>
  error instanceof CallError ? error.message : shellWording.unexpected;

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: CallError;
  }
}
