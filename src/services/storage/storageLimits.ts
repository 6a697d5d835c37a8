// These checks run on every key or save, so they are memoised on the objects that edits share.
import { findBolViolation } from '../../music/edits';
import type { Composition, Section } from '../../music/model';
import { formatToken, type Unit } from '../../music/units';
import { memoizeByIdentity } from '../../utils/memoize';
import { sumNumbers } from '../../utils/numbers';
import { createFailure, mapResult, type Failure } from '../../utils/result';
import {
  compositionFieldsSchema,
  encodeComposition,
  findStructureViolation,
} from './compositionFormat';
import { measureUtf8Bytes } from './json';
import { decodeSection, encodeSection, sectionFieldsSchema } from './sectionFormat';
import { mapUntilFailure, parseWithSchema } from './validation';

// Android can write a row over 900 KB but may fail to read it back. The rest is for other fields.
const MAX_SECTIONS_BYTE_LENGTH = 880_000;

const BLANK_CELL_BYTE_LENGTH = '"",'.length;

const measureTokenBytes = memoizeByIdentity((unit: Unit) => measureUtf8Bytes(formatToken(unit)));

const measureCellBytes = memoizeByIdentity((units: readonly Unit[]) => {
  const spaceCount = units.length - 1;
  let byteLength = BLANK_CELL_BYTE_LENGTH + spaceCount;
  for (const unit of units) byteLength += measureTokenBytes(unit);
  return byteLength;
});

const measureLayerBytes = memoizeByIdentity((layer: Section['layers'][number]) =>
  sumNumbers(layer.map((cell) => (cell ? measureCellBytes(cell) : BLANK_CELL_BYTE_LENGTH))),
);

/** Fails if a field other than the cells is invalid. */
const measureSectionBytes = memoizeByIdentity((section: Section) => {
  const fields = encodeSection({ ...section, layers: section.layers.map(() => []) });
  return mapResult(
    parseWithSchema(sectionFieldsSchema, fields),
    () =>
      measureUtf8Bytes(JSON.stringify(fields)) + sumNumbers(section.layers.map(measureLayerBytes)),
  );
});

/** The limit of the stored format that `composition` exceeds, or null. */
export function findLimitViolation(composition: Composition): Failure | null {
  const fields = parseWithSchema(
    compositionFieldsSchema,
    encodeComposition({ ...composition, sections: [] }),
  );
  if (!fields.ok) return fields;
  const byteLengths = mapUntilFailure(composition.sections, measureSectionBytes);
  if (!byteLengths.ok) return byteLengths;
  return sumNumbers(byteLengths.value) > MAX_SECTIONS_BYTE_LENGTH
    ? createFailure('This piece would be too large to save. Split it into two compositions.')
    : findStructureViolation(composition.sections);
}

const findCellViolation = memoizeByIdentity((section: Section) => {
  const decoded = decodeSection(encodeSection(section), 0);
  return decoded.ok ? null : decoded;
});

/** Why `composition` could not be read back, or null. Decodes each section that has changed. */
export function findStorageViolation(composition: Composition): Failure | null {
  const { sections } = composition;
  const cells = sections.flatMap(({ layers }) => layers.flat());
  return (
    findLimitViolation(composition) ??
    sections.map(findCellViolation).find(Boolean) ??
    findBolViolation(composition, cells)
  );
}
