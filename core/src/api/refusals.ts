export interface RefusalKind<Code extends string = string> {
  code: Code;
  status: number;
  /** Absent for the refusals whose body is exactly `{error}`. */
  message?: string;
}

export interface RefusalBody {
  error: string;
  message?: string;
  field?: string;
}

export function refusalKinds<Code extends string>(
  table: Record<Code, Omit<RefusalKind, 'code'>>,
): {[Each in Code]: RefusalKind<Each>} {
  const kinds = Object.entries<Omit<RefusalKind, 'code'>>(table).map(
    ([code, kind]) => [code, {code, ...kind}],
  );
  return Object.fromEntries(kinds);
}

export const commonRefusals = refusalKinds({
  invalid_request: {status: 400, message: 'The request is not valid.'},
  unauthorized: {status: 401, message: 'Sign in to continue.'},
  wrong_role: {status: 403, message: 'This kind of account cannot do that.'},
  not_found: {status: 404, message: 'There is no such record.'},
  idempotency_mismatch: {
    status: 409,
    message: 'That Idempotency-Key was already used for a different request.',
  },
  too_large: {status: 413, message: 'The request is too large.'},
  rate_limited: {
    status: 429,
    message: 'Too many tries. Wait a little and try again.',
  },
  internal_error: {status: 500, message: 'Something went wrong on the server.'},
  unavailable: {
    status: 503,
    message: 'The service is unavailable. Try again shortly.',
  },
});
