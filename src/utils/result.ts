/** A refused operation. `reason` is user-facing text. */
export interface Failure {
  readonly ok: false;
  readonly reason: string;
}

export type Result<Value> = { readonly ok: true; readonly value: Value } | Failure;

export function createSuccess<Value>(value: Value): Result<Value> {
  return { ok: true, value };
}

export function createFailure(reason: string): Failure {
  return { ok: false, reason };
}
