import { formatBolInLatin, isSoundUnit, parseBolCells, type Unit } from '../../../src/music/units';
import { getItemAt, repeatItem } from '../../../src/utils/arrays';
import { WORK_PER_UNIT, type ComposerContext } from '../draft';
import type { Random } from '../random';
import type { TihaiNotes } from './notes';
import type { TihaiShape } from './rhythms';

// Stock tabla figures. Rolls need at least two strokes to a matra to sound like rolls.
const OPEN_STYLE = {
  openings: parseBolCells(
    'DhaGe DhaTi DhaGeNa Dha-Na DhaTeṬe DhaGeTeṬe DhaTiDhaGe DhaDhaTeṬe KreDhaTeṬe DhaGeNaTi',
  ),
  fillers: parseBolCells('TeṬe TuNa DhinNa DhaGeNa TăKiṬa TinNaKiNa DhinNaGeNa TaGeTeṬe'),
  cadences: parseBolCells('TeṬeDha TuNaDha DhaTiDha KatTaDha GaDiGeNăDha KaTăGaDiGeNăDha'),
};

const ROLLING_STYLE = {
  openings: parseBolCells('Dha- DhaGe DhaTi Dha-TiRaKiṬa DheReDheRe DhaTiRaKiṬaTăKa'),
  fillers: parseBolCells('TăKa Ta- TăKiṬa TiRaKiṬa KiṬaTăKa'),
  cadences: parseBolCells('TăKaDha TiRaKiṬaDha KiṬaTăKaDha TiRaKiṬaTăKaDha'),
};

type Figure = readonly Unit[];

function spellFigure(figure: Figure): string {
  return figure
    .filter(isSoundUnit)
    .map((unit) => formatBolInLatin(unit.value).toLowerCase())
    .join(' ');
}

/** An opening followed by fillers, `unitCount` units in all. Null when no figures add up to it. */
function chainFigures(
  style: typeof OPEN_STYLE,
  unitCount: number,
  random: Random,
): Figure[] | null {
  const figures: Figure[] = [];
  for (let remaining = unitCount; remaining > 0; remaining -= getItemAt(figures, -1).length) {
    // Every third figure returns to a resonant opening, so a long phrase keeps its bass.
    const pool = figures.length % 3 === 0 ? style.openings : style.fillers;
    const fitting = pool.filter(({ length }) => length <= remaining && remaining - length !== 1);
    const figure = random.pickWeightedItem(fitting, (item) => (item === figures.at(-1) ? 0.05 : 1));
    if (!figure) return null;
    figures.push(figure);
  }
  return figures;
}

export function composeBolNotes(
  { preferences, random, budget }: ComposerContext,
  { division, phraseLength, leadInLength }: TihaiShape,
): TihaiNotes | null {
  budget.remainingWork -= (phraseLength + leadInLength) * WORK_PER_UNIT;
  const style = division > 1 ? random.pickItem([OPEN_STYLE, ROLLING_STYLE]) : OPEN_STYLE;
  const cadence =
    preferences.phrase ??
    random.pickItem(style.cadences.filter((figure) => figure.length <= phraseLength));
  const body = chainFigures(style, phraseLength - cadence.length, random);
  const leadIn = chainFigures(style, leadInLength, random);
  if (!body || !leadIn) return null;

  const spellings = [...leadIn, ...body, cadence].map(spellFigure);
  const stutterCount = spellings.filter((spelling, index) =>
    spellings[index - 1]?.endsWith(spelling.split(' ', 2).join(' ')),
  ).length;
  return {
    leadIn: leadIn.flat(),
    phrases: repeatItem([...body.flat(), ...cadence], 3),
    traits: {
      kind: 'bol',
      isStepping: false,
      phrase: preferences.phrase,
      omittedSwaras: preferences.omittedSwaras,
    },
    // Figures that fill whole matras are easier to speak and to play.
    cost:
      stutterCount +
      0.4 * [...leadIn, ...body].filter((figure) => figure.length % division !== 0).length,
    similarityKeys: [spellFigure(cadence)],
    describeNotes() {
      const opening = body[0] ? `opens with ${spellFigure(body[0])} and closes with` : 'is';
      return preferences.phrase
        ? `Each repeat ${opening} your phrase.`
        : `The phrase ${opening} ${spellFigure(cadence)}, so both drums ring on sam.`;
    },
  };
}
