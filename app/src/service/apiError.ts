import {t} from '../i18n';

/** The server read the request and said no. */
export interface Refused {
  kind: 'refused';
  status: number;
  code: string;
  message?: string;
  field?: string;
  /** Any further fields of the reply. */
  extra?: object;
}

/** No usable answer came, so the request may or may not have taken effect. */
export interface Unanswered {
  kind: 'unanswered';
}

/** Plain objects, because RTK Query keeps them in the store. */
export type ApiError = Refused | Unanswered;

export const UNANSWERED: Unanswered = {kind: 'unanswered'};

/** A failure on the phone whose message is written for the person holding it. */
export class PlainError extends Error {}

const kindOf = (error: unknown): unknown =>
  (error as Partial<ApiError> | null | undefined)?.kind;

export function refusalOf(error: unknown): Refused | undefined {
  return kindOf(error) === 'refused' ? (error as Refused) : undefined;
}

export function isUnanswered(error: unknown): boolean {
  return kindOf(error) === 'unanswered';
}

/** A sentence to show for anything that was thrown. */
export function errorMessage(error: unknown): string {
  if (error instanceof PlainError) return error.message;
  if (isUnanswered(error)) return t('common.unreachable');
  return refusalOf(error)?.message ?? t('common.unexpected');
}
