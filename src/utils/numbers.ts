export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Non-negative remainder: wrapIndex(-1, 16) is 15. */
export function wrapIndex(index: number, length: number): number {
  return ((index % length) + length) % length;
}

export function sumNumbers(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** formatCount(2, 'avartan') is "2 avartans". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
