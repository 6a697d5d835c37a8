import { View } from 'react-native';
import { usePicker } from '../../components/fields/usePicker';
import { Button } from '../../components/ui/Button';
import { FormScrollView } from '../../components/ui/FormScrollView';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { layout } from '../../constants/layout';
import { useRuntime } from '../../contexts/RuntimeContext';
import { createComposition, getDefaultTitle } from '../../music/model';
import type { ScreenProps } from '../../navigation/routes';
import { PaltaFields } from './components/PaltaFields';
import { usePaltaDraft } from './usePaltaDraft';

/** Nothing is saved until the palta is generated. */
export function PaltaSetupScreen({ navigation, route }: ScreenProps<'PaltaSetup'>) {
  const { library } = useRuntime();
  const draft = usePaltaDraft(createComposition(route.params.setup));
  const picker = usePicker(draft, draft.update);

  function savePalta(): void {
    if (!draft.palta.ok) return;
    const { composition } = draft.palta.value;
    navigation.replace('Palta', {
      id: library.addComposition({ ...composition, title: getDefaultTitle(composition) }),
    });
  }

  return (
    <Screen overlay={picker.sheet}>
      <Header title="Palta Mode" subtitle="Choose a pattern to practise" />
      <FormScrollView contentContainerStyle={layout.form}>
        {picker.raagField}
        {picker.taalField}
        <PaltaFields draft={draft} />
      </FormScrollView>
      <View style={layout.footer}>
        <Button
          label="Generate"
          testID="palta-generate"
          isProminent
          disabled={!draft.palta.ok}
          onPress={savePalta}
        />
      </View>
    </Screen>
  );
}
