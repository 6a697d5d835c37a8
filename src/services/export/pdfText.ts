// The words on the handout, other than the notation and its key.
import { getRaag, getTaal, type Taal } from '../../music/catalog';
import {
  formatMatras,
  getDefaultTitle,
  getMatraTick,
  TICKS_PER_MATRA,
  type Composition,
} from '../../music/model';
import { formatDigits, formatGlyph, type Matra, type Script } from '../../music/notation';
import { getItemAt } from '../../utils/arrays';
import { capitalizeWord } from '../../utils/strings';
import type { Passage, PrintedTihai } from './passages';
import { WORDINGS } from './pdfWording';

export interface Header {
  readonly title: string;
  readonly subtitle: string;
}

export const SEPARATOR = ' · ';

function joinPhrases(
  phrases: readonly (string | false)[],
  separator: string,
  script: Script,
): string {
  return formatDigits(phrases.filter(Boolean).join(separator), script);
}

/** A title that the user wrote is kept as it is, in either script. The default one names the raag. */
function formatTitle(composition: Composition, hasSwaras: boolean, script: Script): string {
  if (composition.title !== getDefaultTitle(composition)) return composition.title;
  const { getName, formatTerms } = WORDINGS[script];
  const type = formatTerms(composition.type);
  return hasSwaras ? `${getName(getRaag(composition.raagId))} ${type}` : capitalizeWord(type);
}

function formatSubtitle(composition: Composition, hasSwaras: boolean, script: Script): string {
  const { raag, getName, describeTempo } = WORDINGS[script];
  const phrases = [
    hasSwaras && `${raag} ${getName(getRaag(composition.raagId))}`,
    getName(getTaal(composition.taalId)),
    describeTempo(composition),
  ];
  return joinPhrases(phrases, SEPARATOR, script);
}

/** A piece with no swaras names no raag. */
export function formatHeader(composition: Composition, script: Script): Header {
  const hasSwaras = composition.sections.some(({ layers }) =>
    layers.flat().some((cell) => cell?.some((unit) => unit.kind === 'swara')),
  );
  return {
    title: formatTitle(composition, hasSwaras, script),
    subtitle: formatSubtitle(composition, hasSwaras, script),
  };
}

/** "from matra 9", after any blanks before it, and after its taal unless that is `impliedTaal`. */
export function describePassage(
  passage: Passage,
  impliedTaal: Taal | null,
  script: Script,
): string {
  const { getName, describeBlanks, describeStart } = WORDINGS[script];
  const { taal, matraNumber, portion } = getItemAt(passage.matras, 0);
  const phrases = [
    taal !== impliedTaal && getName(taal),
    passage.blankCountBefore > 0 && describeBlanks(passage.blankCountBefore),
    describeStart({ matraNumber, offsetTicks: portion?.offsetTicks ?? 0 }),
  ];
  return joinPhrases(phrases, SEPARATOR, script);
}

/** "damdar, P 5, G 1", with the tihai's start if that is not the beginning of `firstMatra`. */
export function describeTihai(tihai: PrintedTihai, firstMatra: Matra, script: Script): string {
  const wording = WORDINGS[script];
  const startsLater =
    tihai.range.startTick >
    getMatraTick(firstMatra.offset) + (firstMatra.portion?.offsetTicks ?? 0);
  const form = wording.formatTerms(tihai.form);
  const phrases = [
    firstMatra.cells.length > 1 && `${wording.layer} ${tihai.layerIndex + 1}`,
    startsLater ? `${form} ${wording.describeStart(tihai.start)}` : form,
    tihai.variation !== null && wording.describeVariation(tihai.variation),
    `${wording.phrase} ${formatMatras(tihai.phraseTicks)}`,
    tihai.gapTicks > 0 && `${wording.gap} ${formatMatras(tihai.gapTicks)}`,
  ];
  return joinPhrases(phrases, ', ', script);
}

export function describeVerdict(tihai: PrintedTihai, script: Script): string {
  return formatDigits(WORDINGS[script].describeVerdict(tihai), script);
}

/** "On sam: Dha at matra 17 of palla 1, …", or an empty string if there is no such stroke. */
export function describeSamStrokes({ samStrokes }: PrintedTihai, script: Script): string {
  if (samStrokes.length === 0) return '';
  const { onSam, describeSamStroke } = WORDINGS[script];
  const phrases = samStrokes.map(({ unit, pallaNumber, offsetTicks }) =>
    describeSamStroke(
      formatGlyph(unit, script),
      pallaNumber,
      formatMatras(offsetTicks + TICKS_PER_MATRA),
    ),
  );
  return `${onSam}: ${joinPhrases(phrases, ', ', script)}`;
}
