import { useState } from 'react';
import { View } from 'react-native';
import { MatraStepper } from '../../../../components/fields/MatraStepper';
import { NotationPreview } from '../../../../components/notation/NotationPreview';
import { AppText } from '../../../../components/ui/AppText';
import { PassBadge } from '../../../../components/ui/Badge';
import { Button } from '../../../../components/ui/Button';
import { Disclosure } from '../../../../components/ui/Disclosure';
import { Field, InlineField } from '../../../../components/ui/Field';
import { Notice } from '../../../../components/ui/Notice';
import { SegmentedControl } from '../../../../components/ui/SegmentedControl';
import { Sheet, type SheetProps } from '../../../../components/ui/Sheet';
import { layout } from '../../../../constants/layout';
import { usePlayback } from '../../../../hooks/usePlayback';
import { findLongestTaalLength, locateGridTick, type Span } from '../../../../music/model';
import {
  describeLanding,
  describePosition,
  getStepTicks,
  type BuiltTihai,
} from '../../../../music/tihai';
import { PhraseCard } from './PhraseCard';
import { PhraseFits } from './PhraseFits';
import { PHRASE_PARTS, PhraseSheet, type PhrasePart } from './PhraseSheet';
import { PlacementChoices } from './PlacementChoices';
import { FineStartControls, PlacementControls } from './PlacementControls';
import { useBuilder } from './useBuilder';

export function BuilderSheet({ onClose }: SheetProps) {
  const {
    draft,
    target,
    placements,
    placement,
    built,
    updateDraft,
    updatePlacement,
    updateNotes,
    writeToGrid,
  } = useBuilder(onClose);
  const playback = usePlayback();
  const { phrase, chakradar, gapStyle } = draft.material;
  const [editedPart, setEditedPart] = useState<PhrasePart | null>(
    phrase.length === 0 ? 'phrase' : null,
  );
  const parts = { phrase, opening: chakradar?.opening ?? [] };
  const placementProps = {
    sections: target.sections,
    placement,
    stepTicks: getStepTicks([...parts.opening, ...phrase]),
    onChange: updatePlacement,
  };
  const fitsTitle = `What fits from ${describePosition(locateGridTick(target.sections, placement.startTick))}?`;
  const fits = (
    <PhraseFits
      target={target}
      startTick={placement.startTick}
      phrase={phrase}
      onSelectGap={(gapTicks) => updatePlacement({ gapTicks })}
    />
  );

  function finishPart(part: PhrasePart, spans: readonly Span[]): void {
    if (spans !== parts[part]) {
      updateNotes(part === 'phrase' ? { phrase: spans } : { chakradar: { opening: spans } });
    }
    setEditedPart(null);
  }

  const renderFooter = (tihai: BuiltTihai) => (
    <>
      {tihai.check && (
        <View aria-live="polite" style={layout.row}>
          <PassBadge hasPassed={tihai.check.status === 'pass'} />
          <AppText variant="detail" style={layout.fill}>
            {describeLanding(tihai.check)}
          </AppText>
        </View>
      )}
      <View style={layout.stretchRow}>
        <Button
          variant="secondary"
          icon={playback.isPlaying ? 'stop' : 'play'}
          label={playback.isPlaying ? 'Stop' : 'Hear'}
          onPress={() => (playback.isPlaying ? playback.stop() : playback.play(tihai))}
        />
        <Button
          label="Write to grid"
          testID="builder-write"
          isProminent
          onPress={() => writeToGrid(tihai)}
          style={layout.fill}
        />
      </View>
    </>
  );

  if (editedPart) {
    return (
      <PhraseSheet
        part={editedPart}
        initialPhrase={parts[editedPart]}
        onDone={(spans) => finishPart(editedPart, spans)}
        onCancel={onClose}
      />
    );
  }
  return (
    <Sheet
      title="Build a tihai"
      onClose={onClose}
      isFullHeight
      footer={built?.ok && renderFooter(built.value)}
    >
      <SegmentedControl
        label="Form"
        options={['tihai', 'chakradar']}
        value={chakradar ? 'chakradar' : 'tihai'}
        onChange={(form) =>
          updateNotes({ chakradar: form === 'chakradar' ? { opening: parts.opening } : null })
        }
      />
      {chakradar && (
        <PhraseCard
          {...PHRASE_PARTS.opening}
          phrase={parts.opening}
          onPress={() => setEditedPart('opening')}
        />
      )}
      <PhraseCard
        {...PHRASE_PARTS.phrase}
        phrase={phrase}
        onPress={() => setEditedPart('phrase')}
      />
      {built && (
        <PlacementChoices
          target={target}
          placements={placements}
          selected={placement}
          onSelect={updatePlacement}
        />
      )}
      <PlacementControls {...placementProps} hasOuterGap={chakradar !== null} />
      {built?.ok && <NotationPreview {...built.value} playhead={playback.playhead} />}
      {built && !built.ok && (
        <Notice tone="fail" message={`${built.reason} Choose one of the ways above.`} />
      )}
      {!chakradar &&
        (built ? (
          <Disclosure title={fitsTitle}>{fits}</Disclosure>
        ) : (
          <Field label={fitsTitle}>{fits}</Field>
        ))}
      <Disclosure title="More options">
        <FineStartControls {...placementProps} />
        <MatraStepper
          label="Lands on"
          value={draft.landingMatra}
          maximum={findLongestTaalLength(target.sections)}
          onChange={(landingMatra) => updateDraft({ landingMatra, placement: null })}
        />
        <InlineField label="Gaps are">
          <SegmentedControl
            label="Gaps are"
            isCompact
            options={['held', 'silent']}
            value={gapStyle}
            onChange={(style) => updateDraft({ material: { ...draft.material, gapStyle: style } })}
          />
        </InlineField>
      </Disclosure>
    </Sheet>
  );
}
