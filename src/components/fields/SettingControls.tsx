// Controls bound to settings, shown both in Settings and beside the grid.
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { useSetting } from '../../hooks/useSetting';
import { SCRIPTS } from '../../music/notation';
import { TONICS } from '../../music/sound';
import { getItemAt } from '../../utils/arrays';
import { Chip } from '../ui/Chip';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Stepper } from '../ui/Stepper';

const ACCOMPANIMENT_PARTS = [
  { part: 'theka', label: 'Theka' },
  { part: 'metronome', label: 'Metronome' },
  { part: 'drone', label: 'Drone' },
  { part: 'countIn', label: 'Count-in' },
] as const;

export function ScriptControl() {
  const [script, setScript] = useSetting('script');
  return (
    <SegmentedControl
      label="Notation script"
      options={SCRIPTS}
      value={script}
      onChange={setScript}
    />
  );
}

export function TonicStepper() {
  const [tonic, setTonic] = useSetting('tonic');
  return (
    <Stepper
      label="Pitch of Sa"
      value={TONICS.indexOf(tonic)}
      valueText={tonic}
      maximum={TONICS.length - 1}
      onChange={(index) => setTonic(getItemAt(TONICS, index))}
    />
  );
}

/** One chip for each part of the accompaniment, for the caller to lay out. */
export function AccompanimentSwitches() {
  const [accompaniment, setAccompaniment] = useSetting('accompaniment');
  return ACCOMPANIMENT_PARTS.map(({ part, label }) => (
    <Chip
      key={part}
      role="switch"
      label={label}
      isSelected={accompaniment[part]}
      onPress={() => setAccompaniment({ ...accompaniment, [part]: !accompaniment[part] })}
    />
  ));
}

export function AccompanimentChips() {
  return (
    <View style={[layout.wrapRow, styles.chips]}>
      <AccompanimentSwitches />
    </View>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
