import { useState } from 'react';
import { View } from 'react-native';
import { SoundFields } from '../../components/fields/SoundFields';
import { usePicker } from '../../components/fields/usePicker';
import { Button } from '../../components/ui/Button';
import { FormScrollView } from '../../components/ui/FormScrollView';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { layout } from '../../constants/layout';
import { useRuntime } from '../../contexts/RuntimeContext';
import { COMPOSED_TYPES, createComposition } from '../../music/model';
import type { ScreenProps } from '../../navigation/routes';
import type { SuggestionSetup } from '../../services/suggestions';
import { ModeChoice } from './components/ModeChoice';

// All of its swaras are shuddha, so a beginner's first notes are never flagged.
const FIRST_RAAG_ID = 'bilawal';

export function NewCompositionScreen({ navigation, route }: ScreenProps<'NewComposition'>) {
  const { library, settings } = useRuntime();
  const [setup, setSetup] = useState<SuggestionSetup>(() => {
    const { defaultTaalId, defaultLaya, defaultTempoBpm } = settings.store.getState();
    return {
      mode: route.params.mode,
      type: 'tihai',
      raagId: library.store.getState().summaries[0]?.raagId ?? FIRST_RAAG_ID,
      taalId: defaultTaalId,
      laya: defaultLaya,
      tempoBpm: defaultTempoBpm,
      baseOctave: 'madhya',
    };
  });
  const updateSetup = (changes: Partial<SuggestionSetup>) => setSetup({ ...setup, ...changes });
  const picker = usePicker(setup, updateSetup);

  function openEditor(): void {
    if (setup.mode === 'ai') navigation.replace('Suggest', { setup });
    else if (setup.mode === 'palta') {
      navigation.replace('PaltaSetup', { setup: { ...setup, type: 'palta' } });
    } else navigation.replace('Editor', { id: library.addComposition(createComposition(setup)) });
  }

  return (
    <Screen overlay={picker.sheet}>
      <Header title="New composition" />
      <FormScrollView contentContainerStyle={layout.form}>
        <ModeChoice value={setup.mode} onChange={(mode) => updateSetup({ mode })} />
        {setup.mode !== 'palta' && (
          <SegmentedControl
            label="Type"
            options={COMPOSED_TYPES}
            value={setup.type}
            onChange={(type) => updateSetup({ type })}
            testIDPrefix="type"
          />
        )}
        {picker.raagField}
        {picker.taalField}
        <SoundFields value={setup} onChange={updateSetup} />
      </FormScrollView>
      <View style={layout.footer}>
        <Button label="Create" testID="create" isProminent onPress={openEditor} />
      </View>
    </Screen>
  );
}
