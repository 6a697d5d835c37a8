/** Returns undefined when `text` is null or not valid JSON. */
export function parseJson(text: string | null): unknown {
  try {
    return text === null ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function measureUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
