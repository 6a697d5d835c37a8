import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { colors, TOUCH_TARGET } from '../../constants/theme';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '../../music/model';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

// The slider stops on round tempos; the buttons reach those in between.
const SLIDER_STEP_BPM = 5;

interface TempoFieldProps {
  readonly label?: string;
  readonly tempoBpm: number;
  readonly onChange: (tempoBpm: number) => void;
}

export function TempoSlider({ label = 'Tempo', tempoBpm, onChange }: TempoFieldProps) {
  return (
    <View style={layout.row}>
      <IconButton
        isRepeatable
        icon="remove"
        label={`Decrease ${label}`}
        disabled={tempoBpm <= MIN_TEMPO_BPM}
        onPress={() => onChange(tempoBpm - 1)}
      />
      <Slider
        accessibilityLabel={label}
        aria-valuenow={tempoBpm}
        value={tempoBpm}
        step={SLIDER_STEP_BPM}
        minimumValue={MIN_TEMPO_BPM}
        maximumValue={MAX_TEMPO_BPM}
        onValueChange={(value) => onChange(Math.round(value))}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.selection}
        thumbTintColor={colors.text}
        style={styles.slider}
      />
      <IconButton
        isRepeatable
        icon="add"
        label={`Increase ${label}`}
        disabled={tempoBpm >= MAX_TEMPO_BPM}
        onPress={() => onChange(tempoBpm + 1)}
      />
    </View>
  );
}

export function TempoField({ label = 'Tempo', tempoBpm, onChange }: TempoFieldProps) {
  return (
    <View style={styles.field}>
      <View style={layout.row}>
        <AppText variant="label" style={layout.fill}>
          {label}
        </AppText>
        <AppText variant="strong">{tempoBpm} BPM</AppText>
      </View>
      <TempoSlider label={label} tempoBpm={tempoBpm} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  slider: { flex: 1, height: TOUCH_TARGET },
});
