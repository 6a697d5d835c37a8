// Taal markers written among the notes, one to a vibhag: "(X) Dhi Na | (2) Dhi Dhi Na".
import type { Body } from './bodies';
import type { LineDraft } from './draftLines';
import { hasSamOrKhali, listGuideLabels } from './guideLabels';
import type { GuideLine } from './lines';
import type { WordToken } from './tokens';
import { isAllNotes, type WordCounter } from './wordClasses';

const LEADING_MARKER = /^\s*(?:\([x×+\d०-९]\)|[x×\d०-९](?= ))/i;
const MARKER_BEFORE_BAR = /^\s*([x×\d०-९]) ?\|/i;
const TRAILING_MARKER = /\([x×+\d०-९]\)\s*$/i;

/** Null unless `draft` is notes with a marker in every vibhag. */
function splitMarkers(draft: LineDraft, countWords: WordCounter): [Body, GuideLine] | null {
  if (draft.type !== 'body' || draft.isTable || listGuideLabels(draft.text, false)) return null;
  const { source } = draft;
  // Cleaning takes a leading "(2)" for a list's number.
  const [listNumber = ''] = /^\([1-9१-९]\)/.exec(source.verbatim) ?? [];
  const vibhags = (listNumber + draft.text)
    .replace(MARKER_BEFORE_BAR, '$1 ')
    .split('|')
    .filter((text) => text.trim() !== '');
  const notes: string[] = [];
  const labels: WordToken[] = [];
  for (const vibhag of vibhags) {
    const [marker] = LEADING_MARKER.exec(vibhag) ?? TRAILING_MARKER.exec(vibhag) ?? [];
    if (!marker) return null;
    notes.push(vibhag.replace(marker, ''));
    labels.push({ type: 'word', text: marker.replace(/[\s()]/g, ''), column: 0 });
  }
  const text = notes.join('|');
  if (!isAllNotes(countWords(text))) return null;
  return [
    { ...draft, text },
    { type: 'guide', source, labels, labelKind: 'marker' },
  ];
}

/** Moves inline markers to a row under their notes. Without a sam or khali, they are counts or list numbers. */
export function extractInlineMarkers(
  drafts: readonly LineDraft[],
  countWords: WordCounter,
): readonly LineDraft[] {
  const splits = drafts.map((draft) => splitMarkers(draft, countWords));
  return splits.some((split) => split && hasSamOrKhali(split[1].labels))
    ? drafts.flatMap((draft, index): LineDraft[] => splits[index] ?? [draft])
    : drafts;
}
