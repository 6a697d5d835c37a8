import { Disclosure } from '../../../../components/ui/Disclosure';
import { Field, InlineField } from '../../../../components/ui/Field';
import { SegmentedControl } from '../../../../components/ui/SegmentedControl';
import { Toggle } from '../../../../components/ui/Toggle';
import { createEmptyWay } from '../../../../music/tihai';
import { AimControl } from '../checker/AimControl';
import { describeStart } from './describeWay';
import { PhraseFits } from './PhraseFits';
import { FineStartControls, type PlacementProps } from './PlacementControls';
import type { Builder } from './useBuilder';
import type { SlotPlan } from './usePhraseEntry';

interface DetailControlsProps {
  readonly builder: Builder;
  readonly onFillSlots: (slotPlan: SlotPlan) => void;
}

/** The aim, what fits from the start, and the rarer options. */
export function DetailControls({ builder, onFillSlots }: DetailControlsProps) {
  const { options, request, way } = builder;
  const { selectWay, reserveWay, updateOptions, updateStyle } = builder.actions;
  const placement = request && way && { request, way, onChange: selectWay };

  function renderFits(props: PlacementProps) {
    const title = `What fits from ${describeStart(props.request, props.way.startTick)}?`;
    const fits = (
      <PhraseFits
        request={props.request}
        startTick={props.way.startTick}
        onSelect={({ phraseTicks, gapTicks }, division) => {
          reserveWay({
            ...createEmptyWay(props.request),
            startTick: props.way.startTick,
            gapTicks,
          });
          onFillSlots({ phraseTicks, division });
        }}
      />
    );
    return options.phrase.length > 0 ? (
      <Disclosure title={title}>{fits}</Disclosure>
    ) : (
      <Field label={title}>{fits}</Field>
    );
  }

  return (
    <>
      <AimControl
        composition={builder.composition}
        partIndex={options.partIndex}
        aim={options.aim}
        onChange={(aim) => updateOptions({ aim })}
      />
      {options.ending.length > 0 && (
        <InlineField label="Added landing stroke">
          <Toggle
            label="Added landing stroke"
            value={options.hasAddedLanding}
            onChange={(hasAddedLanding) => updateOptions({ hasAddedLanding })}
          />
        </InlineField>
      )}
      {placement && !options.isChakradar && !options.hasAddedLanding && renderFits(placement)}
      <Disclosure title="More options">
        {placement && <FineStartControls {...placement} />}
        <InlineField label="Gaps are">
          <SegmentedControl
            label="Gaps are"
            isCompact
            options={
              options.gapNotes.length > 0 ? ['held', 'silent', 'played'] : ['held', 'silent']
            }
            value={options.gapStyle}
            onChange={(gapStyle) => updateStyle({ gapStyle })}
          />
        </InlineField>
      </Disclosure>
    </>
  );
}
