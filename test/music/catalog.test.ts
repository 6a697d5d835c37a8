import {
  buildSearchKey,
  buildTextSearchKey,
  createSearchMatcher,
  RAAGS,
  TAALS,
} from '../../src/music/catalog';
import { sumNumbers } from '../../src/utils/numbers';

test('75 raags and 26 taals are bundled', () => {
  expect([RAAGS.length, TAALS.length]).toEqual([75, 26]);
});

test.each(TAALS)('the vibhags and theka of $id fill its matras', ({ vibhags, theka, matras }) => {
  expect([sumNumbers(vibhags), theka.length]).toEqual([matras, matras]);
});

test('every pakad stays inside its raag', () => {
  expect(
    RAAGS.filter((raag) => raag.pakad.flat().some(({ value }) => !raag.swaras.has(value))),
  ).toEqual([]);
});

test.each([
  ['tintal', 'teentaal'],
  ['Teen Taal', 'teentaal'],
  ['kaharwa', 'keherwa'],
  ['roopak taal', 'rupak'],
  ['bhoop', 'bhupali'],
  ['Raag Bhūpālī', 'bhupali'],
  ['भूपाली', 'bhupali'],
  ['Choutaal', 'chautaal'],
  ['bhim palasi', 'bhimpalasi'],
  ['Jog', 'jog'],
  ['Kirwani', 'kirwani'],
  ['kalawati', 'kalavati'],
])('searching for %s finds %s first', (query, expectedId) => {
  const matches = [...RAAGS, ...TAALS].filter((item) =>
    createSearchMatcher(query)(buildSearchKey(item)),
  );
  expect(matches[0].id).toBe(expectedId);
});

test.each([
  ['Desh', 'Bandish', false],
  ['teen taal', 'Routine', false],
  ['guruji’s', "Guruji's gat", true],
  ['gat end', 'Gat ending', true],
])('the query "%s" matching the title "%s" is %s', (query, title, expected) => {
  expect(createSearchMatcher(query)(buildTextSearchKey(title))).toBe(expected);
});
