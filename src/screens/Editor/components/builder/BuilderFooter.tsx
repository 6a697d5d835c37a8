import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Badge, PassBadge } from '../../../../components/ui/Badge';
import { Button } from '../../../../components/ui/Button';
import { LiveRegion } from '../../../../components/ui/LiveRegion';
import { layout } from '../../../../constants/layout';
import { useEditor } from '../../../../contexts/EditorContext';
import { useRuntime } from '../../../../contexts/RuntimeContext';
import type { usePlayback } from '../../../../hooks/usePlayback';
import { writeBuiltTihai, writeDrillSheet } from '../../../../services/editor/commands/builder';
import { getItemAt } from '../../../../utils/arrays';
import { describeDrill, describeTihai } from './describeOutcome';
import { getPreviewRange } from './TihaiPreview';
import type { Builder } from './useBuilder';

/** What would be written, or null while there is nothing to write. */
function getOutcome({ options, way, built, drill }: Builder) {
  if (drill) {
    const { startIndex } = getItemAt(drill.lines, 0).range;
    const { endIndex } = getItemAt(drill.lines, -1).range;
    return {
      music: { composition: drill.composition, range: { startIndex, endIndex } },
      command: writeDrillSheet(options),
    };
  }
  return (
    built &&
    way && {
      music: { composition: built.composition, range: getPreviewRange(built) },
      command: writeBuiltTihai(options, way),
    }
  );
}

interface BuilderFooterProps {
  readonly builder: Builder;
  readonly playback: ReturnType<typeof usePlayback>;
  readonly onWritten: () => void;
}

export function BuilderFooter({ builder, playback, onWritten }: BuilderFooterProps) {
  const editor = useEditor();
  const { playHaptic } = useRuntime().services;
  const { built, drill } = builder;
  // Checking a drill's lines takes longer than building them, so they are painted first.
  const paintedDrill = useDeferredValue(drill);
  const outcome = getOutcome(builder);
  if (!outcome) return null;
  const { music, command } = outcome;
  const drillVerdict = drill && drill === paintedDrill ? describeDrill(drill) : null;
  const verdict = built ? describeTihai(built) : drillVerdict;

  function writeToGrid(): void {
    editor.dispatch(command, () => {
      if (verdict?.tone === 'pass') playHaptic('success');
      onWritten();
    });
  }

  return (
    <>
      <LiveRegion
        message={verdict?.label ?? 'Checking'}
        testID="builder-verdict"
        style={layout.row}
      >
        {verdict ? (
          <>
            <PassBadge tone={verdict.tone} />
            <AppText variant="detail" style={layout.fill}>
              {verdict.label}.
            </AppText>
          </>
        ) : (
          <Badge tone="neutral" label="Checking" />
        )}
      </LiveRegion>
      <View style={layout.stretchRow}>
        <Button
          variant="secondary"
          icon={playback.isPlaying ? 'stop' : 'play'}
          label={playback.isPlaying ? 'Stop' : 'Hear'}
          onPress={() => (playback.isPlaying ? playback.stop() : playback.play(music))}
        />
        <Button
          label="Write to grid"
          testID="builder-write"
          isProminent
          onPress={writeToGrid}
          style={layout.fill}
        />
      </View>
    </>
  );
}
