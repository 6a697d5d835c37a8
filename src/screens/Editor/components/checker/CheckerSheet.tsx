import { AppText } from '../../../../components/ui/AppText';
import { Notice } from '../../../../components/ui/Notice';
import { Sheet, type SheetProps } from '../../../../components/ui/Sheet';
import { useEditor } from '../../../../contexts/EditorContext';
import { useHasPainted } from '../../../../hooks/useHasPainted';
import type { UnitAddress } from '../../../../music/model';
import { formatCount } from '../../../../utils/numbers';
import { Glossary } from './Glossary';
import { NoTihai } from './NoTihai';
import { OutsideRaagList } from './OutsideRaagList';
import { RaagCard } from './RaagCard';
import { RaagReport } from './RaagReport';
import { ReadingControls } from './ReadingControls';
import { TihaiPager } from './TihaiPager';
import { TihaiReport } from './TihaiReport';
import { useCheckerPage } from './useCheckerPage';

export function CheckerSheet({
  onClose,
  onOpenBuilder,
}: SheetProps & { readonly onOpenBuilder: () => void }) {
  const editor = useEditor();
  const page = useCheckerPage();
  const { composition, tihai, selection } = page;
  const isTihaiPiece = composition.type === 'tihai';
  // A tihai's verdict is painted first. The controls below it mount while the sheet slides in.
  const showsControls = useHasPainted() || tihai === null;

  function jumpTo(address: UnitAddress): void {
    editor.moveCursor(address);
    onClose();
  }

  return (
    <Sheet
      title={isTihaiPiece ? 'Tihai checker' : 'Raag check'}
      testID="checker-sheet"
      isFullHeight={tihai !== null || page.tihaiCount > 0}
      onClose={onClose}
    >
      {!isTihaiPiece && <RaagReport composition={composition} onJump={jumpTo} />}
      {!isTihaiPiece && tihai && <AppText variant="label">Tihai</AppText>}
      {selection ? (
        <Notice
          message={`Checking the ${formatCount(selection.endIndex - selection.startIndex, 'selected matra')}.`}
        />
      ) : (
        <TihaiPager {...page} />
      )}
      {tihai && (
        <TihaiReport
          composition={composition}
          tihai={tihai}
          showsControls={showsControls}
          onJump={jumpTo}
        />
      )}
      {!tihai && isTihaiPiece && <NoTihai {...page} onOpenBuilder={onOpenBuilder} />}
      {showsControls && (
        <>
          {!page.isComplete && (
            <Notice message="This part was not read in full. Select a tihai to check it." />
          )}
          {isTihaiPiece && <OutsideRaagList composition={composition} onJump={jumpTo} />}
          {(isTihaiPiece || tihai) && <ReadingControls {...page} />}
          {tihai && <Glossary />}
          {!isTihaiPiece && <RaagCard raagId={composition.raagId} />}
        </>
      )}
    </Sheet>
  );
}
