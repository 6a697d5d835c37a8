import { useMemo, useState } from 'react';
import { useOverlays, type DialogAction } from '../../../../contexts/OverlayContext';
import { useRuntime } from '../../../../contexts/RuntimeContext';
import { countOverwrittenCells } from '../../../../music/edits';
import { getLayerCells, TICKS_PER_MATRA } from '../../../../music/model';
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
import type { Editor } from '../../../../services/editor/editorStore';
import { formatCount } from '../../../../utils/numbers';

/** The builder's draft, its placements and its preview. Nothing changes until `writeToGrid`. */
export function useBuilder(editor: Editor, onWritten: () => void) {
  const { showDialog } = useOverlays();
  const { playHaptic } = useRuntime().services;
  const [{ composition, cursor, selection }] = useState(editor.store.getState);
  const [draft, setDraft] = useState(() =>
    createBuilderDraft(composition, cursor.layerIndex, selection),
  );

  const { target, placements, placement, built } = useMemo(() => {
    const draftTarget = getDraftTarget(composition, draft);
    const options = listPlacements(draft.material, draftTarget, draft.minStartTick);
    const atCursor = {
      startTick: cursor.matraIndex * TICKS_PER_MATRA,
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

  function applyTihai({ composition: written, range, check }: BuiltTihai): void {
    editor.applyEdit(written);
    // With music after it, the checker finds the new tihai only while it is selected.
    const isMidPiece = getLayerCells(written.sections, range.layerIndex)
      .slice(range.endIndex)
      .some(Boolean);
    if (isMidPiece) editor.selectRange(range);
    else editor.moveCursor({ layerIndex: range.layerIndex, matraIndex: range.endIndex });
    if (check?.status === 'pass') playHaptic('success');
    onWritten();
  }

  function writeToGrid(tihai: BuiltTihai): void {
    const overwrittenCount = countOverwrittenCells(composition, tihai.composition);
    if (overwrittenCount === 0) return applyTihai(tihai);
    const actions: DialogAction[] = [
      { label: 'Replace', isDestructive: true, onPress: () => applyTihai(tihai) },
    ];
    const alongside = buildTihai(composition, { ...draft, sourceRange: null }, placement);
    if (alongside.ok && countOverwrittenCells(composition, alongside.value.composition) === 0) {
      actions.push({ label: 'Keep both', onPress: () => applyTihai(alongside.value) });
    }
    showDialog({
      title: 'Replace notes?',
      message: `This tihai replaces ${formatCount(overwrittenCount, 'written matra')}.`,
      actions,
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
