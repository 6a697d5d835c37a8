import { View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { PassBadge } from '../../../../components/ui/Badge';
import { Button } from '../../../../components/ui/Button';
import { LiveRegion } from '../../../../components/ui/LiveRegion';
import { layout } from '../../../../constants/layout';
import { useEditor } from '../../../../contexts/EditorContext';
import { useRuntime } from '../../../../contexts/RuntimeContext';
import type { usePlayback } from '../../../../hooks/usePlayback';
import {
  describeVariation,
  findCheckedTihai,
  type DrillSheet,
  type Verdict,
  type WrittenTihai,
} from '../../../../music/tihai';
import { writeBuiltTihai, writeDrillSheet } from '../../../../services/editor/commands/builder';
import { getItemAt } from '../../../../utils/arrays';
import { getPreviewRange } from './TihaiPreview';
import type { Builder } from './useBuilder';

function describeTihai(built: WrittenTihai): Verdict {
  const tihai = findCheckedTihai(built);
  if (!tihai) return { tone: 'neutral', label: 'The checker finds no tihai in these notes' };
  const { tone, label } = tihai.verdict;
  return {
    tone,
    label: tihai.variation ? `${label}, ${describeVariation(tihai.variation)}` : label,
  };
}

function describeDrill({ composition, lines }: DrillSheet): Verdict {
  const verdicts = lines.map(({ range }) => describeTihai({ composition, range }));
  const lineIndex = verdicts.findIndex(({ tone }) => tone !== 'pass');
  const exception = verdicts[lineIndex];
  return exception
    ? { ...exception, label: `From matra ${lineIndex + 1}: ${exception.label}` }
    : { tone: 'pass', label: `All ${lines.length} lines land` };
}

/** What would be written, with its verdict; null while there is nothing to write. */
function getOutcome({ options, way, built, drill }: Builder) {
  if (drill) {
    const { startIndex } = getItemAt(drill.lines, 0).range;
    const { endIndex } = getItemAt(drill.lines, -1).range;
    return {
      music: { composition: drill.composition, range: { startIndex, endIndex } },
      verdict: describeDrill(drill),
      command: writeDrillSheet(options),
    };
  }
  return (
    built &&
    way && {
      music: { composition: built.composition, range: getPreviewRange(built) },
      verdict: describeTihai(built),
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
  const outcome = getOutcome(builder);
  if (!outcome) return null;
  const { music, verdict, command } = outcome;

  function writeToGrid(): void {
    editor.dispatch(command, () => {
      if (verdict.tone === 'pass') playHaptic('success');
      onWritten();
    });
  }

  return (
    <>
      <LiveRegion message={verdict.label} testID="builder-verdict" style={layout.row}>
        <PassBadge tone={verdict.tone} />
        <AppText variant="detail" style={layout.fill}>
          {verdict.label}.
        </AppText>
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
