import {
  formatMatras,
  locateGridTick,
  SPEED_NAMES,
  type GridTick,
  type Ticks,
} from '../../../../music/model';
import {
  describeMatra,
  describePosition,
  type BuildRequest,
  type Way,
} from '../../../../music/tihai';
import { formatCount } from '../../../../utils/numbers';
import { capitalizeWord } from '../../../../utils/strings';

/** "sam" or "matra 9.5". */
export function describeStart({ target }: BuildRequest, startTick: GridTick): string {
  return describePosition(locateGridTick(target.sections, startTick));
}

/** How the way changes the user's phrase: ["dugun", "2 lead-in notes"]. */
export function listPhraseChanges({ division, addedCount }: Way): string[] {
  return [
    division && SPEED_NAMES[division],
    addedCount > 0 && formatCount(addedCount, 'lead-in note'),
    addedCount < 0 && `${formatCount(-addedCount, 'note')} shorter`,
  ].filter((change) => typeof change === 'string');
}

function describeGap(name: string, gapTicks: Ticks): string {
  return gapTicks > 0 ? `${name} ${formatMatras(gapTicks)}` : `no ${name}`;
}

export function describeGaps({ material }: BuildRequest, way: Way): string {
  return material.chakradar
    ? `${describeGap('inner gap', way.gapTicks)}, ${describeGap('outer gap', way.outerGapTicks)}`
    : describeGap('gap', way.gapTicks);
}

export function describeWay(request: BuildRequest, way: Way): { title: string; detail: string } {
  const { target, notesEndTick, material } = request;
  const start = describeStart(request, way.startTick);
  const isNamedForm = way.form === 'farmaishi' || way.form === 'kamali';
  const facts = listPhraseChanges(way);
  if (notesEndTick > 0 && way.startTick === notesEndTick) {
    facts.unshift(facts.length > 0 ? 'right after' : 'right after your notes');
  }
  if (facts.length === 0 || material.chakradar) facts.push(describeGaps(request, way));
  if (way.rule !== target.rule) {
    const verb = way.rule === 'phraseEnd' ? 'ends at' : 'stroke on';
    facts.push(`${verb} ${describeMatra(target.landingMatra)}`);
  }
  return {
    title: capitalizeWord(isNamedForm ? `${way.form} from ${start}` : start),
    detail: facts.join(', '),
  };
}
