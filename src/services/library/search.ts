import {
  buildSearchKey,
  buildTextSearchKey,
  createSearchMatcher,
  RAAGS,
  TAALS,
} from '../../music/catalog';
import type { CompositionType } from '../../music/model';
import type { CompositionSummary } from './summary';

export type TypeFilter = CompositionType | 'all';

const CATALOG_KEYS = new Map([...RAAGS, ...TAALS].map((item) => [item.id, buildSearchKey(item)]));
const searchKeyCache = new WeakMap<CompositionSummary, string>();

function getSearchKey(summary: CompositionSummary): string {
  const { title, raagId, taalId } = summary;
  const key =
    searchKeyCache.get(summary) ??
    [buildTextSearchKey(title), CATALOG_KEYS.get(raagId), CATALOG_KEYS.get(taalId)].join('|');
  searchKeyCache.set(summary, key);
  return key;
}

/** Matches each word of `query` against the title, the raag and the taal, in any usual spelling. */
export function filterSummaries(
  summaries: readonly CompositionSummary[],
  query: string,
  type: TypeFilter,
): CompositionSummary[] {
  const matchesQuery = createSearchMatcher(query);
  return summaries.filter(
    (summary) =>
      (type === 'all' || summary.type === type) &&
      (query === '' || matchesQuery(getSearchKey(summary))),
  );
}
