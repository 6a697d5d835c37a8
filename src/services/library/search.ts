import {
  buildSearchKey,
  buildTextSearchKey,
  createSearchMatcher,
  getRaag,
  getTaal,
} from '../../music/catalog';
import type { CompositionType } from '../../music/model';
import { memoizeByIdentity } from '../../utils/memoize';
import type { CompositionSummary } from './summary';

export type TypeFilter = CompositionType | 'all';

const getSearchKey = memoizeByIdentity(({ title, raagId, taalIds }: CompositionSummary) => {
  const catalogItems = [getRaag(raagId), ...taalIds.map(getTaal)];
  return buildTextSearchKey(title) + catalogItems.map(buildSearchKey).join('');
});

/** Matches each word of `query` against the title, the raag and every taal, in any usual spelling. */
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
