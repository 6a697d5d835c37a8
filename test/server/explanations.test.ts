// Checks each claim of a "Why" against the notes alone, without the composer's own measurements.
import * as fc from 'fast-check';
import { getRaag, getTaal, RAAGS, TAALS } from '../../src/music/catalog';
import { LAYAS, TICKS_PER_MATRA } from '../../src/music/model';
import { describeSwara, getBolStroke, getPitch, SWARA_INFO } from '../../src/music/units';
import { composeSuggestions, listStrokes, spellStrokes } from '../support/candidates';

const HINT_CLAUSES =
  `short|long|one cycle|two cycles|3 cycles|99 cycles|from sam|from 3|from khali|bedam
|damdar|chakradar|stepping|thah|dugun|khand|chaugun|bols|rising|falling|low|high|easy|hard|end on Pa
|end on taar Sa|end on mandra Ni|without Ma|without Re and Ni|use Sa Pa Sa`.split(/\n?\|/);

const DIVISIONS = { 'one note to a matra': 1, dugun: 2, tigun: 3, chaugun: 4, khand: 5 };
const SPEED = `(${Object.keys(DIVISIONS).join('|')})`;
const SWARA = '((?:taar |mandra )?(?:komal |tivra )?(?:Sa|Re|Ga|Ma|Pa|Dha|Ni))';
const ROLE = '(?:, the (vadi|samvadi),)?';
const MATRA = '(sam|khali|matra \\d+)';

const listPitches = (units) => listStrokes(units).map(getPitch);
const getMeanPitch = (units) =>
  listPitches(units).reduce((sum, pitch) => sum + pitch) / listStrokes(units).length;
const spellSyllables = (units) =>
  listStrokes(units)
    .map(({ value }) => SWARA_INFO[value].syllable)
    .join(' ');
const spellBols = (units) =>
  listStrokes(units)
    .map(({ value }) => getBolStroke(value))
    .join(' ');

/** Cuts a candidate into its parts, or into its lead-in and repeats by counting back from the end. */
function dissectIdea(idea, raag, taal) {
  const { notation, division, phraseLength, gap, parts } = idea;
  const endIndex = notation.findLastIndex((unit) => unit.kind !== 'sustain') + 1;
  const period = Math.round((phraseLength + gap) * division);
  const startIndex = parts
    ? 0
    : Math.round((idea.tihai.range.startTick / TICKS_PER_MATRA + 1 - idea.startMatra) * division);
  return {
    ...idea,
    raag,
    taal,
    period,
    matraCount: (endIndex - 1) / division,
    lastStroke: notation[endIndex - 1],
    leadIn: notation.slice(0, startIndex),
    phrases: [0, 1, 2].map((index) =>
      notation.slice(startIndex + index * period, endIndex - (2 - index) * period),
    ),
    sthayi: notation.slice(0, notation.length / 2),
    antara: notation.slice(notation.length / 2),
  };
}

function startsOn({ taal, startMatra }, matra) {
  if (matra === 'khali') return taal.matraMarkers[startMatra - 1] === '0';
  return matra === (startMatra === 1 ? 'sam' : `matra ${startMatra}`);
}

function isNamed(raag, swara, name, role) {
  return describeSwara(swara) === name && (!role || raag[role] === swara.value);
}

function countSams({ startMatra, matraCount, taal }) {
  return (startMatra - 1 + matraCount) / taal.matras;
}

function isQuoted({ raag }, units, quote, source) {
  const syllables = quote.replace(/(komal|tivra) /g, '');
  return [units, raag[source].flat()].every((line) => spellSyllables(line).includes(syllables));
}

function measureTravel({ tihai: { inner }, phrases, division }) {
  const skippedTicks = inner ? inner.offsetTicks + 2 * (inner.phraseTicks + inner.gapTicks) : 0;
  const pitches = listPitches(phrases[2].slice((skippedTicks * division) / TICKS_PER_MATRA));
  return pitches.at(-1) - pitches[0];
}

const QUOTE = 'quotes ([\\w ]+) from [\\w -]+’s (pakad|aroha|avaroha)';

/** Each pattern, and whether its claim is true of an idea. */
const CLAIMS = [
  [`The phrase ${QUOTE}`, (idea, ...quote) => isQuoted(idea, idea.phrases[2], ...quote)],
  [
    `The lead-in ${QUOTE}`,
    (idea, ...quote) => isQuoted(idea, idea.tihai.inner ? idea.phrases[0] : idea.leadIn, ...quote),
  ],
  [`and ${QUOTE}`, (idea, ...quote) => isQuoted(idea, idea.sthayi, ...quote)],
  [
    `brings ${SWARA}${ROLE} to sam`,
    (idea, ...name) =>
      Number.isInteger(countSams(idea)) && isNamed(idea.raag, idea.lastStroke, ...name),
  ],
  [
    `puts ${SWARA}${ROLE} on the first sam`,
    ({ raag, taal, notation, startMatra, division }, ...name) =>
      isNamed(raag, notation[((taal.matras + 1 - startMatra) % taal.matras) * division], ...name),
  ],
  [
    `reaches ${SWARA}`,
    ({ raag, antara }, name) =>
      isNamed(
        raag,
        listStrokes(antara).sort((left, right) => getPitch(right) - getPitch(left))[0],
        name,
      ),
  ],
  [`closes on ${SWARA}`, ({ raag, lastStroke }, name) => isNamed(raag, lastStroke, name)],
  [`ending on ${SWARA}`, ({ lastStroke }, name) => describeSwara(lastStroke).endsWith(name)],
  [`(?:starts on|from) ${MATRA}`, startsOn],
  [`(?:in )?${SPEED}`, ({ division }, speed) => division === DIVISIONS[speed]],
  ['With its lead-in, it', ({ leadIn }) => leadIn.length > 0],
  ['the second phrase enters off the beat', ({ period, division }) => period % division !== 0],
  [
    '(a|2) steps? (higher|lower) each time|stepping',
    ({ phrases }, size, direction) => {
      const [minSemitones, maxSemitones] = { a: [1, 4], 2: [2, 7] }[size] ?? [1, 7];
      const [first, second, third] = phrases.map(listPitches);
      const sign = { higher: 1, lower: -1 }[direction] ?? Math.sign(second[0] - first[0]);
      return second.every((pitch, index) =>
        [pitch - first[index], third[index] - pitch].every(
          (interval) => sign * interval >= minSemitones && sign * interval <= maxSemitones,
        ),
      );
    },
  ],
  [
    'plays the lead-in and the tihai three times: nine landings in all|chakradar',
    ({ tihai }) => tihai.inner !== null,
  ],
  [
    '(\\d+) cycles? in each part',
    ({ sthayi, division, taal }, count) => sthayi.length === count * taal.matras * division,
  ],
  ['(\\d+) cycles?', ({ matraCount, taal }, count) => matraCount === count * taal.matras],
  ['landing on the next sam', (idea) => countSams(idea) === 1],
  ['passing (\\d+) sams? before it lands', (idea, count) => countSams(idea) - 1 === Number(count)],
  ['(?:with )?[Yy]our phrase', ({ notation }) => spellStrokes(notation).includes('SPS')],
  [
    'without ([\\w ]+)',
    ({ notation }, names) =>
      notation
        .filter((unit) => unit.kind === 'swara')
        .every(
          (swara) => !names.split(' or ').includes(describeSwara({ ...swara, octave: 'madhya' })),
        ),
  ],
  [
    '(?:opens with ([a-z ]+) and closes with|is) ([a-z ]+), so both drums ring on sam',
    ({ phrases, lastStroke }, opening = '', cadence) =>
      lastStroke.value === 'dha' &&
      new RegExp(`${opening}.*${cadence}$`).test(spellBols(phrases[2])),
  ],
  ['bols', ({ notation }) => listStrokes(notation).every(({ kind }) => kind === 'bol')],
  ['bedam', ({ phrases, period }) => phrases[2].length === period],
  ['damdar', ({ phrases, period, gap }) => phrases[2].length < period && gap > 0],
  ['rising', (idea) => measureTravel(idea) > 0],
  ['falling', (idea) => measureTravel(idea) < 0],
  [
    'low (register|sthayi)',
    (idea, scope) => getMeanPitch(scope === 'sthayi' ? idea.sthayi : idea.notation) < 3,
  ],
  [
    'high (register|sthayi)',
    (idea, scope) => getMeanPitch(scope === 'sthayi' ? idea.sthayi : idea.notation) > 8,
  ],
  [
    'short',
    ({ parts, tihai, matraCount, phraseLength }) =>
      parts ? parts[0].matras <= 18 : phraseLength <= 3 || (tihai.inner && matraCount <= 24),
  ],
  ['long', ({ parts, phraseLength }) => (parts ? parts[0].matras >= 36 : phraseLength >= 5)],
  ['easy', ({ division, period }) => division <= 2 && period % division === 0],
  ['hard', ({ division }) => division > 1],
];

/** Text that claims nothing. */
const CONNECTIVES =
  /As you asked:|[Tt]he (?:phrase|lead-in|tihai|sthayi|antara)|\bIt\b|\band\b|[\s,.]/g;

/** The claims that are false, and any text that no pattern covers. */
function listUnsupportedClaims(idea) {
  const unsupported = [];
  let text = idea.explanation.replace(/Could not be met here:.*/, '');
  for (const [source, isTrue] of CLAIMS) {
    const pattern = new RegExp(`\\b(?:${source})\\b`, 'g');
    for (const [claim, ...groups] of text.matchAll(pattern)) {
      if (!isTrue(idea, ...groups)) unsupported.push(claim);
    }
    text = text.replace(pattern, '');
  }
  return [...unsupported, text.replace(CONNECTIVES, '')].filter(Boolean);
}

describe('with 150 random requests and mixes of hints', () => {
  const REQUEST_COUNT = 150;
  let ideas;
  beforeAll(() => {
    const anyRequest = fc.record({
      raagId: fc.constantFrom(...RAAGS.map(({ id }) => id)),
      taalId: fc.constantFrom(...TAALS.map(({ id }) => id)),
      type: fc.constantFrom('tihai', 'tihai', 'surmalika'),
      laya: fc.constantFrom(...LAYAS),
      hint: fc
        .shuffledSubarray(HINT_CLAUSES, { maxLength: 3 })
        .map((clauses) => clauses.join(', ')),
    });
    ideas = fc
      .sample(anyRequest, { numRuns: REQUEST_COUNT, seed: 1, unbiased: true })
      .flatMap((request, seed) =>
        composeSuggestions(request, seed).map((idea) =>
          dissectIdea(idea, getRaag(request.raagId), getTaal(request.taalId)),
        ),
      );
  });

  test('the checker passes at least 99 ideas in 100', () => {
    expect(ideas.length).toBeGreaterThanOrEqual(0.99 * 3 * REQUEST_COUNT);
  });

  test('every claim is true of its notes', () => {
    const failures = ideas.flatMap((idea) =>
      listUnsupportedClaims(idea).map((claim) => [claim, idea.explanation]),
    );
    expect(failures).toEqual([]);
  });
});
