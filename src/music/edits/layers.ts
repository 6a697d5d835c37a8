import { repeatItem } from '../../utils/arrays';
import { createFailure, createSuccess, type Result } from '../../utils/result';
import {
  countLayers,
  countSectionMatras,
  MAX_LAYER_COUNT,
  replaceSections,
  type Cell,
  type Composition,
  type Section,
} from '../model';

/** Adds blank layers until every section has at least `layerCount`. */
export function padLayers(sections: readonly Section[], layerCount: number): Section[] {
  return sections.map((section) => {
    if (section.layers.length >= layerCount) return section;
    const blankLayer = repeatItem<Cell>(null, countSectionMatras(section));
    return {
      ...section,
      layers: [...section.layers, ...repeatItem(blankLayer, layerCount - section.layers.length)],
    };
  });
}

export function addLayer(composition: Composition): Result<Composition> {
  const layerCount = countLayers(composition.sections) + 1;
  if (layerCount > MAX_LAYER_COUNT) {
    return createFailure(`A composition holds up to ${MAX_LAYER_COUNT} layers.`);
  }
  return createSuccess(replaceSections(composition, padLayers(composition.sections, layerCount)));
}

export function removeLayer(composition: Composition, layerIndex: number): Result<Composition> {
  if (countLayers(composition.sections) === 1) {
    return createFailure('A composition needs at least one layer.');
  }
  const sections = composition.sections.map((section) => ({
    ...section,
    layers: section.layers.filter((_, index) => index !== layerIndex),
    readings: section.readings
      .filter((reading) => reading.layerIndex !== layerIndex)
      .map((reading) =>
        reading.layerIndex > layerIndex
          ? { ...reading, layerIndex: reading.layerIndex - 1 }
          : reading,
      ),
  }));
  return createSuccess(replaceSections(composition, sections));
}
