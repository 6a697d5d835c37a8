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

/** Applies `transform` to a success and passes a failure through. */
export function mapResult<Value, Mapped>(
  result: Result<Value>,
  transform: (value: Value) => Mapped,
): Result<Mapped> {
  return result.ok ? createSuccess(transform(result.value)) : result;
}
