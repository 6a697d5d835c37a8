// One verdict for several tihais, for a part, and for a piece.
import { countOutsideRaag } from '../../melody';
import { listParts, type Composition } from '../../model';
import { measureSlips } from '../detection';
import { findEntryMatra } from './aim';
import type { PartAnalysis, TaalCheck, Tihai, Verdict, VerdictTone } from './tihai';

const TONES_FROM_WORST: readonly VerdictTone[] = ['fail', 'warning', 'pass'];

/** The first of the verdicts with the worst tone. */
function findWorstVerdict(verdicts: readonly (Verdict | null)[]): Verdict | null {
  for (const tone of TONES_FROM_WORST) {
    const verdict = verdicts.find((candidate) => candidate?.tone === tone);
    if (verdict) return { tone, label: verdict.label };
  }
  return null;
}

function summarizeTihais(tihais: readonly Tihai[]): Verdict | null {
  const worst = findWorstVerdict(tihais.map(({ verdict }) => verdict));
  if (!worst || tihais.length === 1) return worst;
  const landingCount = tihais.filter(({ verdict }) => verdict.tone !== 'fail').length;
  return { tone: worst.tone, label: `${landingCount} of ${tihais.length} land` };
}

/** Beside the notes, a miss is named by its cause. */
function nameMissByCause({ status, verdict, reading }: Tihai): Verdict {
  const slip = reading.slips.find((candidate) => measureSlips([candidate]) !== 0);
  if (status !== 'misses' || !slip) return verdict;
  const length = measureSlips([slip]) < 0 ? 'short' : 'long';
  return { ...verdict, label: `Repeat ${slip.repeatIndex + 1} is ${length}` };
}

export function getPartVerdict(
  tihais: readonly Tihai[],
  taalCheck: TaalCheck | null,
): Verdict | null {
  const [first, second] = tihais;
  const tihaiVerdict = first && !second ? nameMissByCause(first) : summarizeTihais(tihais);
  return findWorstVerdict([tihaiVerdict, taalCheck]);
}

const NO_NOTES = { tone: 'neutral', label: 'No notes yet' } as const;

function hasStrokes({ sections }: Composition): boolean {
  return listParts(sections).some((part) => findEntryMatra(part) !== null);
}

export function getRaagVerdict(composition: Composition) {
  if (!hasStrokes(composition)) return NO_NOTES;
  const outsideCount = countOutsideRaag(composition);
  return outsideCount > 0
    ? ({ tone: 'fail', label: `${outsideCount} outside raag` } as const)
    : ({ tone: 'pass', label: 'In raag' } as const);
}

/** A surmalika or palta is judged by its raag first, and then by the worst badge of `parts`. */
export function getMelodyVerdict(
  composition: Composition,
  parts: readonly PartAnalysis[],
): Verdict {
  const raagVerdict = getRaagVerdict(composition);
  const worst = findWorstVerdict(parts.map(({ verdict }) => verdict));
  return raagVerdict.tone === 'pass' && worst && worst.tone !== 'pass'
    ? { tone: worst.tone, label: `${raagVerdict.label} · ${worst.label}` }
    : raagVerdict;
}

export function getTihaiPieceVerdict(composition: Composition, tihais: readonly Tihai[]): Verdict {
  if (!hasStrokes(composition)) return NO_NOTES;
  return summarizeTihais(tihais) ?? { tone: 'neutral', label: 'No tihai yet' };
}
