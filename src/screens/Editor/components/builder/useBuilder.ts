import { useMemo, useState } from 'react';
import { useEditor } from '../../../../contexts/EditorContext';
import { useRuntime } from '../../../../contexts/RuntimeContext';
import { getMatraTick } from '../../../../music/model';
import {
  buildTihai,
  createBuilderDraft,
  getDraftTarget,
  listPlacements,
  type BuilderDraft,
  type BuiltTihai,
  type Placement,
  type TihaiMaterial,
} from '../../../../music/tihai';
import { writeBuiltTihai } from '../../../../services/editor/commands/builder';

/** The builder's draft, its placements and its preview. Nothing changes until `writeToGrid`. */
export function useBuilder(onWritten: () => void) {
  const editor = useEditor();

  const { playHaptic } = useRuntime().services;
  const [{ composition, cursor, selection }] = useState(editor.store.getState);
  const [draft, setDraft] = useState(() =>
    createBuilderDraft(composition, cursor.layerIndex, selection),
  );

  const { target, placements, placement, built } = useMemo(() => {
    const draftTarget = getDraftTarget(composition, draft);
    const options = listPlacements(draft.material, draftTarget, draft.minStartTick);
    const atCursor = {
      startTick: getMatraTick(cursor.matraIndex),
      gapTicks: 0,
      outerGapTicks: 0,
    };
    const chosen = draft.placement ?? options[0] ?? atCursor;
    return {
      target: draftTarget,
      placements: options,
      placement: chosen,
      built: draft.material.phrase.length > 0 ? buildTihai(composition, draft, chosen) : null,
    };
  }, [composition, cursor, draft]);

  const updateDraft = (changes: Partial<BuilderDraft>) => setDraft({ ...draft, ...changes });
  const updatePlacement = (changes: Partial<Placement>) =>
    updateDraft({ placement: { ...placement, ...changes } });

  /** New notes make a new tihai, with its own landing rule. A start chosen before any notes is kept. */
  function updateNotes(changes: Partial<TihaiMaterial>): void {
    const nextDraft = {
      ...draft,
      material: { ...draft.material, ...changes },
      landingRule: null,
      placement: null,
    };
    const chosen = draft.material.phrase.length === 0 ? draft.placement : null;
    if (!chosen) return setDraft(nextDraft);
    const landing = listPlacements(
      nextDraft.material,
      getDraftTarget(composition, nextDraft),
      chosen.startTick,
    ).find(({ startTick }) => startTick === chosen.startTick);
    setDraft({ ...nextDraft, placement: landing ?? chosen });
  }

  function writeToGrid(tihai: BuiltTihai): void {
    editor.dispatch(writeBuiltTihai(draft, placement), () => {
      if (tihai.check?.status === 'pass') playHaptic('success');
      onWritten();
    });
  }

  return {
    draft,
    target,
    placements,
    placement,
    built,
    updateDraft,
    updatePlacement,
    updateNotes,
    writeToGrid,
  };
}
