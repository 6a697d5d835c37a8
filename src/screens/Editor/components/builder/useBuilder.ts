import { useMemo, useState } from 'react';
import { useEditor } from '../../../../contexts/EditorContext';
import {
  buildDrillSheet,
  buildTihai,
  changeOptions,
  createBuilderDraft,
  createBuildRequest,
  createEmptyWay,
  offerWays,
  restyleDraft,
  type BuilderDraft,
  type BuildOptions,
  type Way,
} from '../../../../music/tihai';

function createActions(setDraft: (update: (draft: BuilderDraft) => BuilderDraft) => void) {
  return {
    updateOptions: (changes: Partial<BuildOptions>) =>
      setDraft((draft) => changeOptions(draft, changes)),
    updateStyle: (changes: Parameters<typeof restyleDraft>[1]) =>
      setDraft((draft) => restyleDraft(draft, changes)),
    selectWay: (chosenWay: Way) => setDraft((draft) => ({ ...draft, chosenWay })),
    /** Sets the start and the gap for a phrase that is still to be entered. */
    reserveWay: (previousWay: Way) =>
      setDraft((draft) => ({ ...draft, chosenWay: null, previousWay })),
  };
}

/** The builder's draft and what it would write. The composition does not change until it is written. */
export function useBuilder() {
  const [{ composition, cursor, selection }] = useState(useEditor().store.getState);
  const [draft, setDraft] = useState(() => createBuilderDraft(composition, cursor, selection));
  const [actions] = useState(() => createActions(setDraft));
  const { options, chosenWay, previousWay } = draft;
  const isDrill = options.destination === 'every-matra';

  const { request, offer, drill } = useMemo(() => {
    const created = createBuildRequest(composition, options);
    const canSolve = created.ok && options.phrase.length > 0;
    return {
      request: created,
      offer: canSolve && !isDrill ? offerWays(created.value, previousWay) : null,
      drill: canSolve && isDrill ? buildDrillSheet(created.value) : null,
    };
  }, [composition, options, isDrill, previousWay]);

  const { way, built } = useMemo(() => {
    if (!request.ok || isDrill || offer?.ok === false) return { way: null, built: null };
    if (!offer) {
      return { way: chosenWay ?? previousWay ?? createEmptyWay(request.value), built: null };
    }
    const selected = chosenWay ?? offer.value.defaultWay;
    return { way: selected, built: buildTihai(request.value, selected) };
  }, [request, offer, isDrill, chosenWay, previousWay]);

  const failure = [request, offer, drill, built].find((result) => result?.ok === false);
  return {
    composition,
    options,
    way,
    request: request.ok ? request.value : null,
    ways: offer?.ok ? offer.value.ways : [],
    built: built?.ok ? built.value : null,
    drill: drill?.ok ? drill.value : null,
    refusalReason: failure?.reason ?? null,
    actions,
  };
}

export type Builder = ReturnType<typeof useBuilder>;
