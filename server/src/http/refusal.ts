import {
  commonRefusals,
  type RefusalBody,
  type RefusalKind,
} from '@vms/core/api/refusals';

interface RefusalDetails {
  message?: string;
  field?: string;
  retryAfterSeconds?: number;
  /** More fields for the reply's body. */
  extra?: Record<string, unknown>;
}

/** Thrown anywhere under a route to answer with `{error: code}`. */
export class Refusal extends Error {
  constructor(
    readonly kind: RefusalKind,
    readonly details: RefusalDetails = {},
  ) {
    super(details.message ?? kind.message ?? kind.code);
  }

  get body(): RefusalBody {
    const {message = this.kind.message, field, extra} = this.details;
    return {error: this.kind.code, message, field, ...extra};
  }
}

export function invalidField(field: string, message: string): Refusal {
  return new Refusal(commonRefusals.invalid_request, {field, message});
}

/** Also the answer for someone else's record. */
export function notFound(): Refusal {
  return new Refusal(commonRefusals.not_found);
}
