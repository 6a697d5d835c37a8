import { buildSearchKey, createSearchMatcher, RAAGS, TAALS } from '../../src/music/catalog';
import { sumNumbers } from '../../src/utils/numbers';

test('45 raags and 17 taals are bundled', () => {
  expect([RAAGS.length, TAALS.length]).toEqual([45, 17]);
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
  ['यमन', 'yaman'],
])('searching for %s finds %s', (query, expectedId) => {
  const matches = [...RAAGS, ...TAALS].filter((item) =>
    createSearchMatcher(query)(buildSearchKey(item)),
  );
  expect(matches.map((item) => item.id)).toEqual([expectedId]);
});
