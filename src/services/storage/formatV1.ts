// The frozen schema of format version 1 and its upgrade. It must not depend on today's model.

import { z } from 'zod';

const V1_TICKS_PER_MATRA = 96;

const matraNumberSchema = z.int().min(1).max(16);
const ticksSchema = z.int().min(0);

export const compositionV1Schema = z.object({
  title: z.string().trim().min(1).max(80),
  type: z.enum(['tihai', 'surmalika', 'palta']),
  mode: z.enum(['expert', 'palta', 'ai']),
  raagId: z.string(),
  taalId: z.string(),
  laya: z.enum(['vilambit', 'madhya', 'drut']),
  tempoBpm: z.int().min(30).max(400),
  baseOctave: z.enum(['mandra', 'madhya', 'taar']),
  startMatra: matraNumberSchema,
  landingMatra: matraNumberSchema.default(1),
  landingRule: z.enum(['lastStroke', 'phraseEnd']).nullable().default(null),
  notes: z.string().max(2000).default(''),
  savedReading: z
    .object({
      source: z.enum(['builder', 'user']),
      layerIndex: z.int().min(0).max(3),
      startTick: ticksSchema,
      phraseTicks: ticksSchema,
      gapTicks: ticksSchema,
    })
    .nullable()
    .default(null),
  paltaSpec: z
    .object({
      seed: z.array(z.string()).min(1).max(16),
      direction: z.enum(['asc', 'desc', 'both']),
      grouping: z.int().min(2).max(8),
    })
    .nullable()
    .default(null),
  sections: z
    .array(
      z.object({
        // Version 1 could write a name that is longer than its own limit of 30.
        name: z.string().default(''),
        taalId: z.string(),
        avartans: z.int().min(1).max(32),
        layers: z.array(z.array(z.string())).min(1).max(4),
      }),
    )
    .min(1),
});

type CompositionV1 = z.output<typeof compositionV1Schema>;

/** Version 1 chose a Devanagari spelling from the neighbouring bols. Version 2 stores it. */
function respellBol(token: string, previousStroke: string, nextToken: string | undefined): string {
  switch (token) {
    case 'ta':
      if (previousStroke === 'ki' || previousStroke === 'ti') return 'ṭa';
      return nextToken === 'ka' || nextToken === 'ki' ? 'tă' : 'ta';
    case 'te':
      return nextToken === 'te' || nextToken === 're' ? 'te' : 'ṭe';
    case 'tig':
      return 'tĭg';
    case 'dig':
      return 'dĭg';
    default:
      return token;
  }
}

function respellSections({ sections }: CompositionV1): CompositionV1['sections'] {
  const previousStrokeByLayer: string[] = [];
  const respellCell = (cell: string, layerIndex: number) =>
    cell
      .split(' ')
      .map((token, index, tokens) => {
        const spelling = respellBol(
          token,
          previousStrokeByLayer[layerIndex] ?? '',
          tokens[index + 1],
        );
        if (!['', '-', ','].includes(token)) previousStrokeByLayer[layerIndex] = token;
        return spelling;
      })
      .join(' ');
  return sections.map((section) => ({
    ...section,
    layers: section.layers.map((cells, layerIndex) =>
      cells.map((cell) => respellCell(cell, layerIndex)),
    ),
  }));
}

function formatFraction(ticks: number): string {
  return `${ticks}/${V1_TICKS_PER_MATRA}`;
}

/** The piece-wide landing rule moves to the saved reading, or else to each layer's last matra. */
function listV1Readings({ savedReading, landingRule, sections }: CompositionV1) {
  return (sections[0]?.layers ?? []).flatMap((_, layerIndex) => {
    const cells = sections.flatMap(({ layers }) => layers[layerIndex] ?? []);
    const lastTick = cells.findLastIndex((cell) => /[^-, ]/.test(cell)) * V1_TICKS_PER_MATRA;
    const readings = [];
    if (savedReading?.layerIndex === layerIndex) {
      const { source, startTick, phraseTicks, gapTicks } = savedReading;
      const shape = { source, phrase: formatFraction(phraseTicks), gap: formatFraction(gapTicks) };
      readings.push({ layerIndex, startTick, ticks: 3 * phraseTicks + 2 * gapTicks, shape });
    }
    const isLastMatraCovered = readings.some(
      ({ startTick, ticks }) => startTick + ticks > lastTick,
    );
    if (landingRule && lastTick >= 0 && !isLastMatraCovered) {
      readings.push({ layerIndex, startTick: lastTick, ticks: V1_TICKS_PER_MATRA, shape: null });
    }
    return readings;
  });
}

/** Returns the same composition as version 2 JSON. */
export function upgradeCompositionV1(composition: CompositionV1): object {
  const allReadings = listV1Readings(composition);
  let endTick = 0;
  const sections = respellSections(composition).map((section) => {
    const sectionTick = endTick;
    endTick += (section.layers[0]?.length ?? 0) * V1_TICKS_PER_MATRA;
    const readings = allReadings
      .filter(({ startTick }) => startTick >= sectionTick && startTick < endTick)
      .map(({ layerIndex, startTick, ticks, shape }) => ({
        layerIndex,
        offset: formatFraction(startTick - sectionTick),
        length: formatFraction(ticks),
        shape,
        landingRule: composition.landingRule,
      }));
    return { ...section, name: section.name.slice(0, 30), readings };
  });
  return { ...composition, sections };
}
