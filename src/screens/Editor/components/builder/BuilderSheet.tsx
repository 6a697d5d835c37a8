import { useEffect } from 'react';
import { AfterPaint } from '../../../../components/ui/AfterPaint';
import { Field } from '../../../../components/ui/Field';
import { Notice } from '../../../../components/ui/Notice';
import { Sheet, type SheetProps } from '../../../../components/ui/Sheet';
import { useConfirmDiscard } from '../../../../hooks/useConfirmDiscard';
import { usePlayback } from '../../../../hooks/usePlayback';
import { getPart } from '../../../../music/model';
import { canMoveRepeats, describeAim } from '../../../../music/tihai';
import { BuilderFooter } from './BuilderFooter';
import { DestinationControl, FormControls, MovementControl } from './DesignControls';
import { DetailControls } from './DetailControls';
import { DrillPreview } from './DrillPreview';
import { PhraseSheet } from './PhraseSheet';
import { PlacementControls } from './PlacementControls';
import { TihaiPreview } from './TihaiPreview';
import { useBuilder } from './useBuilder';
import { usePhraseEntry } from './usePhraseEntry';
import { WayChoices } from './WayChoices';

export function BuilderSheet({ onClose }: SheetProps) {
  const builder = useBuilder();
  const { composition, options, actions, request, way, ways, built, drill, refusalReason } =
    builder;
  const { entry, hasKeyedNotes, openField, openSlots, finishEntry } = usePhraseEntry(builder);
  const requestClose = useConfirmDiscard('phrase', hasKeyedNotes, onClose);
  const playback = usePlayback();

  // What sounds must be what the preview shows.
  useEffect(() => playback.stop, [playback.stop, built, drill, entry?.field]);

  if (entry) {
    const isUntouched = options.phrase.length === 0 && !hasKeyedNotes && !entry.slotPlan;
    return (
      <PhraseSheet {...entry} onDone={finishEntry} onCancel={isUntouched ? onClose : undefined} />
    );
  }
  return (
    <Sheet
      title="Build a tihai"
      onClose={requestClose}
      canSwipeClosed={!hasKeyedNotes}
      isFullHeight
      footer={
        (built ?? drill) && (
          <BuilderFooter builder={builder} playback={playback} onWritten={onClose} />
        )
      }
    >
      <FormControls
        isChakradar={options.isChakradar}
        opening={options.opening}
        phrase={options.phrase}
        onChange={actions.updateOptions}
        onEditField={openField}
      />
      {canMoveRepeats(options) && (
        <MovementControl movement={options.movement} onChange={actions.updateStyle} />
      )}
      <DestinationControl
        part={getPart(composition.sections, options.partIndex)}
        destination={options.destination}
        sourceRange={options.sourceRange}
        onChange={actions.updateOptions}
      />
      {request && way && ways.length > 0 && (
        <WayChoices
          request={request}
          aimName={describeAim(options)}
          ways={ways}
          selected={way}
          onSelect={actions.selectWay}
        />
      )}
      {request && way && (
        <PlacementControls request={request} way={way} onChange={actions.selectWay} />
      )}
      {refusalReason && <Notice tone="fail" message={refusalReason} />}
      {built && <TihaiPreview built={built} playhead={playback.playhead} />}
      {request && drill && (
        <Field label={`From each matra to ${describeAim(options)}`}>
          <DrillPreview request={request} drill={drill} />
        </Field>
      )}
      <AfterPaint>
        <DetailControls builder={builder} onFillSlots={openSlots} />
      </AfterPaint>
    </Sheet>
  );
}
