import { useEffect } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../../../components/ui/AppText';
import { Button } from '../../../../components/ui/Button';
import { EmptyState } from '../../../../components/ui/EmptyState';
import { Sheet, type SheetProps } from '../../../../components/ui/Sheet';
import { useEditor } from '../../../../contexts/EditorContext';
import { useRuntime } from '../../../../contexts/RuntimeContext';
import type { UnitAddress } from '../../../../music/model';
import { checkEditorTihai } from '../../../../services/editor/editorStore';
import { Glossary } from './Glossary';
import { RaagReport } from './RaagReport';
import { ReadingControls } from './ReadingControls';
import { TihaiControls } from './TihaiControls';
import { TihaiVerdict } from './TihaiVerdict';
import { TihaiWarnings } from './TihaiWarnings';

export function CheckerSheet({
  onClose,
  onOpenBuilder,
}: SheetProps & { readonly onOpenBuilder: () => void }) {
  const editor = useEditor();
  const { playHaptic } = useRuntime().services;
  const state = useStore(editor.store);
  const { composition } = state;
  const isTihai = composition.type === 'tihai';
  const check = checkEditorTihai(state);
  const passingRule = check?.status === 'pass' ? check.landing.rule : null;

  useEffect(() => {
    if (!passingRule) return;
    playHaptic('success');
  }, [passingRule, playHaptic]);

  function jumpTo(address: UnitAddress): void {
    editor.moveCursor(address);
    onClose();
  }

  const builderButton = (
    <Button
      variant="secondary"
      icon="color-wand-outline"
      label="Open the builder"
      onPress={onOpenBuilder}
    />
  );
  return (
    <Sheet
      title={isTihai ? 'Tihai checker' : 'Raag check'}
      testID="checker-sheet"
      isFullHeight={check !== null}
      onClose={onClose}
    >
      {!isTihai && <RaagReport composition={composition} onJump={jumpTo} />}
      {isTihai && !check && (
        <EmptyState
          icon="musical-notes-outline"
          title="Nothing to check yet"
          message="Write a phrase three times on the grid, or enter it once in the builder."
        >
          {builderButton}
        </EmptyState>
      )}
      {check && (
        <>
          {!isTihai && <AppText variant="label">Closing tihai</AppText>}
          <TihaiVerdict check={check} />
          <TihaiWarnings check={check} onJump={jumpTo} />
          {check.reading ? (
            <TihaiControls tihai={{ composition, check, reading: check.reading }} />
          ) : (
            builderButton
          )}
          <ReadingControls composition={composition} check={check} />
          <Glossary />
        </>
      )}
    </Sheet>
  );
}
