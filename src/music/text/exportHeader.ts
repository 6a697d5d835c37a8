const HEADER_PATTERN = /^\s*(?:# Title:.*\s+# Raag:.*\s+# Laya:|(?:# )?Aamad notation\b)/;

/** Whether `text` begins as a text export of this or an earlier release. */
export function isTextExport(text: string): boolean {
  return HEADER_PATTERN.test(text.slice(0, 1000));
}
