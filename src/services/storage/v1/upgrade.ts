import { sumNumbers } from '../../../utils/numbers';
import { createFailure, createSuccess, type Result } from '../../../utils/result';
import { mapUntilFailure, parseWithSchema } from '../validation';
import { respellBols } from './bols';
import { listReadingsV1 } from './readings';
import {
  compositionV1Schema,
  sectionV1Schema,
  V1_MAX_MATRA_COUNT,
  V1_TICKS_PER_MATRA,
  type CompositionV1,
  type SectionV1,
} from './schema';

const V2_MAX_NAME_LENGTH = 200;

/** Four layers of eight ten-letter bols, each with a separator. */
const MAX_MUSIC_LENGTH = V1_MAX_MATRA_COUNT * 4 * 8 * 11;

const TOO_LONG = createFailure(`A composition holds up to ${V1_MAX_MATRA_COUNT} matras.`);

function measureMusicLength({ layers }: SectionV1): number {
  return sumNumbers(layers.map((cells) => cells.join(' ').length));
}

function formatFraction(ticks: number): string {
  return `${ticks}/${V1_TICKS_PER_MATRA}`;
}

function upgradeSections(composition: CompositionV1, sections: readonly SectionV1[]): object[] {
  const allReadings = listReadingsV1(composition, sections);
  let sectionEndTick = 0;
  return respellBols(sections).map((section) => {
    const sectionTick = sectionEndTick;
    sectionEndTick += (section.layers[0]?.length ?? 0) * V1_TICKS_PER_MATRA;
    const readings = allReadings
      .filter(({ startTick }) => startTick >= sectionTick && startTick < sectionEndTick)
      .map(({ layerIndex, startTick, endTick, shape }) => ({
        layerIndex,
        offset: formatFraction(startTick - sectionTick),
        length: formatFraction(endTick - startTick),
        shape: shape && {
          source: shape.source,
          phrase: formatFraction(shape.phraseTicks),
          gap: formatFraction(shape.gapTicks),
        },
        landingRule: composition.landingRule,
      }));
    return { ...section, name: section.name.slice(0, V2_MAX_NAME_LENGTH), readings };
  });
}

/** Returns the same composition as version 2 JSON, whose decoder checks the cells. */
export function upgradeCompositionV1(json: unknown): Result<object> {
  const composition = parseWithSchema(compositionV1Schema, json);
  if (!composition.ok) return composition;
  if (composition.value.sections.length > V1_MAX_MATRA_COUNT) return TOO_LONG;
  const sections = mapUntilFailure(composition.value.sections, (section) =>
    parseWithSchema(sectionV1Schema, section),
  );
  if (!sections.ok) return sections;
  if (sumNumbers(sections.value.map(measureMusicLength)) > MAX_MUSIC_LENGTH) return TOO_LONG;
  return createSuccess({
    ...composition.value,
    sections: upgradeSections(composition.value, sections.value),
  });
}
