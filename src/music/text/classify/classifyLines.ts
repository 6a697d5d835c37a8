// Stage 2: decides what each line of a text is, and whether its notes are swaras or bols.
import { getItemAt } from '../../../utils/arrays';
import type { SourceLine } from '../clean/cleanLines';
import type { NotationKind } from '../words/cellText';
import { createWordReader, type WordContext } from '../words/wordReader';
import { detectKind, measureBodies } from './bodies';
import { classifyBodies } from './classifyBodies';
import { draftLines } from './draftLines';
import { extractInlineMarkers } from './inlineMarkers';
import type { TextLine } from './lines';
import { createWordCounter } from './wordClasses';

interface ClassifyOptions extends Omit<WordContext, 'kind'> {
  readonly skippedLines: readonly string[];
  readonly allowsBols: boolean;
  /** Overrides the detected kind. */
  readonly chosenKind?: NotationKind;
  /** For text that reads equally well as swaras and as bols. */
  readonly preferredKind: NotationKind;
}

interface ClassifiedText {
  readonly lines: readonly TextLine[];
  readonly kind: NotationKind;
  readonly isExport: boolean;
  readonly hasForbiddenBols: boolean;
}

export function classifyLines(
  sourceLines: readonly SourceLine[],
  { dictionary, scale, skippedLines, allowsBols, chosenKind, preferredKind }: ClassifyOptions,
): ClassifiedText {
  const countWords = createWordCounter(dictionary);
  const { drafts: markedDrafts, isExport } = draftLines(sourceLines, skippedLines, countWords);
  const drafts = extractInlineMarkers(markedDrafts, countWords);
  const bodies = measureBodies(
    drafts.filter((draft) => draft.type === 'body'),
    countWords,
  );
  const declaredKind = drafts.find((draft) => draft.type === 'kind')?.kind;
  const textKind = declaredKind ?? detectKind(bodies, preferredKind);
  const kind = allowsBols ? (chosenKind ?? textKind) : (declaredKind ?? 'swara');

  const readWord = createWordReader({ kind, dictionary, scale }, []);
  const isReadable = (word: string) => readWord(word).ok;
  const bodyLines = classifyBodies(bodies, { kind, countWords, isReadable });
  let bodyIndex = 0;
  const lines = drafts.flatMap((draft) =>
    draft.type === 'body' ? getItemAt(bodyLines, bodyIndex++) : draft,
  );
  return { lines, kind, isExport, hasForbiddenBols: textKind === 'bol' && !allowsBols };
}
