import type { RefusalBody } from '@attendance/core/contract';

/** A request that did not succeed. With no `refusal`, the server was not reached. */
export class RequestFailure extends Error {
  constructor(readonly refusal: RefusalBody | null) {
    super(refusal?.message ?? 'The server was not reached');
  }
}

export function refusalOf(error: unknown): RefusalBody | null {
  return error instanceof RequestFailure ? error.refusal : null;
}
