// What a composition takes from the headings of a text.
import { getItemAt } from '../../../utils/arrays';
import { capitalizeWord } from '../../../utils/strings';
import { getRaag, getTaal, TAALS } from '../../catalog';
import { layOutSection } from '../../edits';
import {
  getDefaultTitle,
  isTempoInLaya,
  LAYA_TEMPOS,
  LAYAS,
  MAX_NOTES_LENGTH,
  replaceSections,
  type Composition,
} from '../../model';
import { truncateText } from '../classify/detailHeadings';
import type { TextDetails, TextLine } from '../classify/lines';
import { quoteExcerpt } from '../failure';
import { isBlank, isUnprepared } from './destination';

type Details = Required<TextDetails>;

const DESCRIBERS: { readonly [Key in keyof Details]: (details: Details) => string } = {
  title: ({ title }) => `the title ${quoteExcerpt(title)}`,
  type: ({ type }) => capitalizeWord(type),
  raagId: ({ raagId }) => getRaag(raagId).name,
  taalId: ({ taalId }) => getTaal(taalId).name,
  laya: ({ laya }) => `${capitalizeWord(laya)} laya`,
  tempoBpm: ({ tempoBpm }) => `${tempoBpm} BPM`,
  baseOctave: ({ baseOctave }) => `${baseOctave} base octave`,
  startMatra: ({ startMatra }) => `a start on ${startMatra}`,
  landingMatra: ({ landingMatra }) => `a landing on ${landingMatra === 1 ? 'sam' : landingMatra}`,
  notes: () => 'the written notes',
};

const DETAIL_KEYS = Object.keys(DESCRIBERS) as (keyof Details)[];
const COMPARED_KEYS = ['title', 'raagId', 'taalId', 'tempoBpm'] as const;

/** Above the notes, the last heading of a kind wins. Below them, a heading only fills a gap. */
export function collectDetails(lines: readonly TextLine[]): TextDetails {
  let details: TextDetails = {};
  const noteLines: string[] = [];
  let isAboveNotes = true;
  for (const line of lines) {
    if (line.type === 'music') isAboveNotes = false;
    if (line.type !== 'details') continue;
    const { startMatra, notes, ...general } = line.details;
    if (notes !== undefined) noteLines.push(notes);
    details = isAboveNotes
      ? { ...details, ...general, ...(startMatra && { startMatra }) }
      : { ...general, ...details };
  }
  return noteLines.length > 0
    ? { ...details, notes: truncateText(noteLines.join('\n'), MAX_NOTES_LENGTH) }
    : details;
}

/** A laya without a tempo, or a tempo without a laya, brings the other into line. */
function completeTempo(composition: Composition, { laya, tempoBpm }: TextDetails): TextDetails {
  if (
    isTempoInLaya(tempoBpm ?? composition.tempoBpm, laya ?? composition.laya) ||
    (laya && tempoBpm)
  ) {
    return {};
  }
  if (laya) return { tempoBpm: LAYA_TEMPOS[laya].typicalBpm };
  const matchingLaya = tempoBpm && LAYAS.find((candidate) => isTempoInLaya(tempoBpm, candidate));
  return matchingLaya ? { laya: matchingLaya } : {};
}

function adoptDetails(composition: Composition, details: TextDetails): Composition {
  const { taalId = composition.taalId, type = composition.type, landingMatra, ...fields } = details;
  let adopted: Composition = { ...composition, ...fields, ...completeTempo(composition, details) };
  if (landingMatra && TAALS.some(({ matras }) => landingMatra <= matras)) {
    adopted = { ...adopted, landingMatra };
  }
  if (isUnprepared(composition) && composition.type !== 'palta') {
    const section = getItemAt(composition.sections, 0);
    const name = type === composition.type ? section.name : '';
    const sections = layOutSection(
      { ...section, name, taalId },
      section.avartans * getTaal(taalId).matras,
    );
    adopted = replaceSections({ ...adopted, type }, sections);
  }
  const hasDefaultTitle = !details.title && composition.title === getDefaultTitle(composition);
  return {
    ...adopted,
    title: hasDefaultTitle ? getDefaultTitle(adopted) : adopted.title,
    startMatra: adopted.startMatra > getTaal(adopted.taalId).matras ? 1 : adopted.startMatra,
  };
}

/** A blank composition takes `details`. `taken` lists its changes, and `warnings` what it kept instead. */
export function applyDetails(original: Composition, details: TextDetails) {
  const composition =
    Object.keys(details).length > 0 && isBlank(original)
      ? adoptDetails(original, details)
      : original;
  const describe = (keys: readonly (keyof Details)[], source: Details) =>
    keys.map((key) => DESCRIBERS[key](source));
  const takenKeys = DETAIL_KEYS.filter(
    (key) => composition[key] !== original[key] && (key !== 'title' || details.title),
  );
  const keptKeys = COMPARED_KEYS.filter(
    (key) => details[key] !== undefined && details[key] !== composition[key],
  );
  const textValues = describe(keptKeys, { ...composition, ...details }).join(', ');
  const warning = `The text’s headings differ from this piece. It says ${textValues}; the piece keeps ${describe(keptKeys, composition).join(', ')}.`;
  return {
    composition,
    taken: describe(takenKeys, composition),
    warnings: keptKeys.length > 0 ? [warning] : [],
  };
}
