import { StyleSheet } from 'react-native';
import { getRaag } from '../../../music/catalog';
import { isOutsideRaag } from '../../../music/melody';
import { createSwara, SWARAS, type Octave, type Unit } from '../../../music/units';
import { chunkItems } from '../../../utils/arrays';
import { capitalizeWord } from '../../../utils/strings';
import { ActionKey, KeyRow, UnitKey } from './Key';

interface SwaraKeysProps {
  readonly raagId: string;
  readonly octave: Octave;
  readonly onPress: (unit: Unit) => void;
}

/** The twelve swaras in `octave`. Those outside the raag are dimmed but still work. */
export function SwaraKeys({ raagId, octave, onPress }: SwaraKeysProps) {
  const raag = getRaag(raagId);
  const swaras = SWARAS.map((swara) => createSwara(swara, octave));
  return chunkItems(swaras, SWARAS.length / 2).map((row, rowIndex) => (
    <KeyRow key={rowIndex}>
      {row.map((unit) => (
        <UnitKey
          key={unit.value}
          unit={unit}
          isOutsideRaag={isOutsideRaag(raag, unit)}
          onPress={onPress}
        />
      ))}
    </KeyRow>
  ));
}

export function OctaveKeys({
  octave,
  onChange,
}: {
  readonly octave: Octave;
  readonly onChange: (octave: Octave) => void;
}) {
  return (['mandra', 'taar'] as const).map((toggled) => (
    <ActionKey
      key={toggled}
      isRepeatable
      label={capitalizeWord(toggled)}
      isOn={octave === toggled}
      style={styles[toggled]}
      onPress={() => onChange(octave === toggled ? 'madhya' : toggled)}
    />
  ));
}

const styles = StyleSheet.create({ mandra: { flex: 1.35 }, taar: { flex: 1.05 } });
