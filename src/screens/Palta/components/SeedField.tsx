import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ActionKey, KeyRow, KeyRows } from '../../../components/editor/keypad/Key';
import { OctaveKeys, SwaraKeys } from '../../../components/editor/keypad/SwaraKeys';
import { Chip } from '../../../components/ui/Chip';
import { Field } from '../../../components/ui/Field';
import { IconButton } from '../../../components/ui/IconButton';
import { LiveRegion } from '../../../components/ui/LiveRegion';
import { Notice } from '../../../components/ui/Notice';
import { ScrollRow } from '../../../components/ui/ScrollRow';
import { TextField, VERBATIM_INPUT_PROPS } from '../../../components/ui/TextField';
import { layout } from '../../../constants/layout';
import { CLASSIC_SEEDS, formatSeed } from '../../../music/palta';
import type { Octave, SwaraUnit } from '../../../music/units';
import type { Result } from '../../../utils/result';

const MAX_SEED_TEXT_LENGTH = 120;

interface SeedFieldProps {
  readonly raagId: string;
  readonly text: string;
  readonly seed: Result<readonly SwaraUnit[]>;
  readonly error: string | null;
  /** How the seed was adapted to the raag. */
  readonly remarks: readonly string[];
  readonly onChangeText: (text: string) => void;
}

/** Takes a seed by typing, from the swara keys or from the classic patterns. */
export function SeedField({ raagId, text, seed, error, remarks, onChangeText }: SeedFieldProps) {
  const [areKeysShown, setAreKeysShown] = useState(false);
  const [octave, setOctave] = useState<Octave>('madhya');

  function toggleKeys(): void {
    Keyboard.dismiss();
    setAreKeysShown(!areKeysShown);
  }

  return (
    <Field label="Seed pattern">
      <View style={[layout.stretchRow, styles.inputRow]}>
        <View style={layout.fill}>
          <TextField
            {...VERBATIM_INPUT_PROPS}
            label="Seed pattern"
            testID="palta-seed"
            placeholder="SRG"
            maxLength={MAX_SEED_TEXT_LENGTH}
            value={text}
            error={error}
            onChangeText={onChangeText}
          />
        </View>
        <IconButton
          icon="keypad-outline"
          variant={areKeysShown ? 'accent' : 'round'}
          label="Swara keys"
          aria-expanded={areKeysShown}
          onPress={toggleKeys}
        />
      </View>
      {areKeysShown && (
        <KeyRows>
          <SwaraKeys
            raagId={raagId}
            octave={octave}
            onPress={(unit) => onChangeText(text + formatSeed([unit]))}
          />
          <KeyRow>
            <OctaveKeys octave={octave} onChange={setOctave} />
            <ActionKey label="Clear" onPress={() => onChangeText('')} />
            <ActionKey
              label="Delete note"
              icon="backspace-outline"
              onPress={() =>
                onChangeText(seed.ok ? formatSeed(seed.value.slice(0, -1)) : text.slice(0, -1))
              }
            />
          </KeyRow>
        </KeyRows>
      )}
      {remarks.length > 0 && (
        <LiveRegion isAlert message={remarks.join('. ')} style={layout.stack}>
          {remarks.map((remark) => (
            <Notice key={remark} message={remark} />
          ))}
        </LiveRegion>
      )}
      <ScrollRow>
        {CLASSIC_SEEDS.map((pattern) => (
          <Chip
            key={pattern}
            role="radio"
            label={pattern}
            isSelected={pattern === text}
            onPress={() => onChangeText(pattern)}
          />
        ))}
      </ScrollRow>
    </Field>
  );
}

const styles = StyleSheet.create({ inputRow: { alignItems: 'flex-start' } });
