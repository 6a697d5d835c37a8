import { composeCandidates } from '../../server/composer/compose';
import { validateCandidate } from '../../src/music/suggestion';
import { DEFAULT_SETUP } from './compositions';

const DEFAULT_REQUEST = {
  raagId: 'yaman',
  taalId: 'teentaal',
  type: 'tihai',
  laya: 'madhya',
  hint: '',
};

/** The server's candidates that the app accepts, each merged with the app's reading of it. */
export function composeSuggestions(overrides, seed = 1) {
  const request = { ...DEFAULT_REQUEST, ...overrides };
  return composeCandidates(request, seed).flatMap((candidate) => {
    const suggestion = validateCandidate(candidate, { ...DEFAULT_SETUP, ...request });
    return suggestion ? { ...candidate, ...suggestion } : [];
  });
}

export function listStrokes(units) {
  return units.filter(({ kind }) => kind === 'swara' || kind === 'bol');
}

/** The strokes' values without octaves: "NRG". */
export function spellStrokes(units) {
  return listStrokes(units)
    .map(({ value }) => value)
    .join('');
}
