// The handout's fixed phrases in each script.
import type { Raag, Taal } from '../../music/catalog';
import {
  formatDuration,
  formatMatras,
  type Composition,
  type TickLocation,
  type Ticks,
} from '../../music/model';
import type { Script } from '../../music/notation';
import {
  describePosition,
  describeVariation,
  type Tihai,
  type TihaiVariation,
} from '../../music/tihai';
import { formatCount } from '../../utils/numbers';
import { capitalizeWord } from '../../utils/strings';
import {
  describePositionInHindi,
  describeVariationInHindi,
  describeVerdictInHindi,
  translateTerms,
} from './devanagariText';

interface Wording {
  readonly raag: string;
  readonly phrase: string;
  readonly gap: string;
  readonly layer: string;
  readonly palla: string;
  readonly sam: string;
  readonly onSam: string;
  readonly getName: (item: Raag | Taal) => string;
  readonly formatTerms: (text: string) => string;
  readonly describeTempo: (composition: Composition) => string;
  readonly describeStart: (location: Pick<TickLocation, 'matraNumber' | 'offsetTicks'>) => string;
  readonly describeDuration: (ticks: Ticks) => string;
  readonly describeBlanks: (matraCount: number) => string;
  readonly describeSamStroke: (stroke: string, pallaNumber: number, matra: string) => string;
  readonly describeVariation: (variation: TihaiVariation) => string;
  readonly describeVerdict: (tihai: Tihai) => string;
}

export const WORDINGS: Readonly<Record<Script, Wording>> = {
  latin: {
    raag: 'Raag',
    phrase: 'P',
    gap: 'G',
    layer: 'layer',
    palla: 'Palla',
    sam: 'sam',
    onSam: 'On sam',
    getName: ({ name }) => name,
    formatTerms: (text) => text,
    describeTempo: ({ laya, tempoBpm }) => `${capitalizeWord(laya)} laya, ${tempoBpm} BPM`,
    describeStart: (location) => `from ${describePosition(location)}`,
    describeDuration: formatDuration,
    describeBlanks: (matraCount) => `after ${formatCount(matraCount, 'blank matra')}`,
    describeSamStroke: (stroke, pallaNumber, matra) =>
      `${stroke} at matra ${matra} of palla ${pallaNumber}`,
    describeVariation,
    describeVerdict: ({ verdict }) =>
      verdict.label.charAt(0).toLowerCase() + verdict.label.slice(1),
  },
  devanagari: {
    raag: 'राग',
    phrase: 'पल्ला',
    gap: 'दम',
    layer: 'पंक्ति',
    palla: 'पल्ला',
    sam: 'सम',
    onSam: 'सम पर',
    getName: ({ devanagari }) => devanagari,
    formatTerms: translateTerms,
    describeTempo: ({ laya, tempoBpm }) =>
      `${translateTerms(laya)} लय, ${tempoBpm} मात्रा प्रति मिनट`,
    describeStart: (location) => `${describePositionInHindi(location)} से`,
    describeDuration: (ticks) => `${formatMatras(ticks)} मात्रा`,
    describeBlanks: (matraCount) => `${matraCount} मात्रा छोड़कर`,
    describeSamStroke: (stroke, pallaNumber, matra) =>
      `पल्ला ${pallaNumber} की मात्रा ${matra} का ${stroke}`,
    describeVariation: describeVariationInHindi,
    describeVerdict: describeVerdictInHindi,
  },
};
