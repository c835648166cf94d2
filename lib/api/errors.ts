import type { Schemas } from './types';

export type ErrorBody = Schemas['ErrorBody'];

/** The server replied with its error shape. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(`${status} ${body.code}: ${body.detail}`);
  }

  /** True when repeating the same request cannot succeed. */
  get isRefusal(): boolean {
    return this.status < 500 && this.status !== 401 && this.status !== 429;
  }
}

/** No reply came from the server: offline, a timeout, or a proxy's own error page. */
export class NetworkError extends Error {}

/** An error whose `userMessage` can be shown as it is. */
export class UserFacingError extends Error {
  constructor(
    detail: string,
    readonly userMessage: string,
    options?: ErrorOptions,
  ) {
    super(detail, options);
  }
}

export function getUserMessage(error: unknown): string {
  if (error instanceof ApiError) return error.body.message;
  if (error instanceof UserFacingError) return error.userMessage;
  if (error instanceof NetworkError)
    return 'This needs a connection. Try again when you’re online.';
  return 'That didn’t work. Please try again.';
}
