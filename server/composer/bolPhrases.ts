import { isSoundUnit, parseBolCells, type Unit } from '../../src/music/units';
import type { ComposerContext, TihaiNotes } from './draft';
import type { Random } from './random';
import type { TihaiPlan } from './tihaiPlans';

// Stock tabla figures. Rolls need at least two strokes to a matra to sound like rolls.
const OPEN_STYLE = {
  openings: parseBolCells(
    'DhaGe DhaTi DhaDha DhaGeNa Dha-Na DhaGeTeTe DhaTiDhaGe DhaDhaTeTe KreDhaTeTe DhaGeNaTi',
  ),
  fillers: parseBolCells('TeTe TuNa DhinNa DhaGeNa TaKiTa TinNaKeNa DhinNaGeNa TaGeTeTe NaKaDhiNa'),
  cadences: parseBolCells('TiDha TuNaDha GaDiGeNaDha KaTaGaDiGeNaDha DhaTiDha KatTaDha'),
};

const ROLLING_STYLE = {
  openings: parseBolCells('Dha- DhaGe DhaTi Dha-TiRaKiTa TiRaKiTa DheReDheRe DhaTiRaKiTaTaKa'),
  fillers: parseBolCells('TaKa Ta- TaKiTa TiRaKiTa KiTaTaKa'),
  cadences: parseBolCells('TaKaDha TiRaKiTaDha KiTaTaKaDha'),
};

type Figure = readonly Unit[];

function spellFigure(figure: Figure): string {
  return figure
    .filter(isSoundUnit)
    .map((unit) => unit.value)
    .join(' ');
}

/** An opening followed by fillers, `unitCount` units in all. Null when no figures add up to it. */
function chainFigures(
  style: typeof OPEN_STYLE,
  unitCount: number,
  random: Random,
): Figure[] | null {
  const figures: Figure[] = [];
  for (let remaining = unitCount; remaining > 0; remaining -= figures.at(-1)?.length ?? 0) {
    // Every third figure returns to a resonant opening, so a long phrase keeps its bass.
    const pool = figures.length % 3 === 0 ? style.openings : style.fillers;
    const fitting = pool.filter(
      (figure) =>
        figure !== figures.at(-1) && figure.length <= remaining && remaining - figure.length !== 1,
    );
    if (fitting.length === 0) return null;
    figures.push(random.pickItem(fitting));
  }
  return figures;
}

export function composeBolNotes(
  { preferences, random }: ComposerContext,
  plan: TihaiPlan,
): TihaiNotes | null {
  const style = plan.division > 1 ? random.pickItem([OPEN_STYLE, ROLLING_STYLE]) : OPEN_STYLE;
  const cadence =
    preferences.phrase ??
    random.pickItem(style.cadences.filter((figure) => figure.length <= plan.unitCount));
  const body = chainFigures(style, plan.unitCount - cadence.length, random);
  const leadIn = chainFigures(style, plan.leadInUnitCount, random);
  if (!body || !leadIn) return null;

  const opening = body[0] ? `Opens with ${spellFigure(body[0])}, and closes with` : 'Built on';
  const closing = preferences.phrase
    ? 'your phrase'
    : `${spellFigure(cadence)}, so both drums ring on sam`;
  return {
    leadIn: leadIn.flat(),
    phrase: [...body.flat(), ...cadence],
    traits: { kind: 'bol' },
    // Figures that fill whole matras are easier to speak and to play.
    cost:
      0.15 * body.filter((figure) => figure.length % plan.division !== 0).length +
      (plan.division === 1 ? 0.6 : 0),
    description: `${opening} ${closing}.`,
  };
}
