import { format } from 'date-fns/format';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { FormScrollView } from '../../components/ui/FormScrollView';
import { Header } from '../../components/ui/Header';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { layout } from '../../constants/layout';
import { colors, spacing } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { describeSetup, type Composition } from '../../music/model';
import { getSuggestionTitle } from '../../music/suggestion';
import type { ScreenProps } from '../../navigation/routes';
import { MAX_REQUESTS_PER_HOUR } from '../../services/suggestionQuota';
import { HintField } from './components/HintField';
import { SetupSheet } from './components/SetupSheet';
import { SuggestionCard } from './components/SuggestionCard';
import { useSuggestions } from './useSuggestions';

function describeQuota(blockedUntil: number): string {
  const time = format(roundToNearestMinutes(blockedUntil, { roundingMethod: 'ceil' }), 'p');
  return `You have used this hour’s ${MAX_REQUESTS_PER_HOUR} requests. The next is free at ${time}.`;
}

export function SuggestScreen({ navigation, route }: ScreenProps<'Suggest'>) {
  const { library } = useRuntime();
  const [setup, setSetup] = useState(route.params.setup);
  const [hint, setHint] = useState('');
  const [isSetupOpen, setIsSetupOpen] = useState(false);
  const {
    isOnline,
    isLoading,
    problem,
    suggestions,
    blockedUntil,
    requestSuggestions,
    setDiscarded,
  } = useSuggestions(setup);

  function submitRequest(): void {
    Keyboard.dismiss();
    void requestSuggestions(hint);
  }

  function openInEditor(composition: Composition): void {
    // The screen still takes presses while the editor slides in.
    if (!navigation.isFocused()) return;
    navigation.navigate('Editor', {
      id: library.addComposition({ ...composition, mode: 'expert' }),
    });
  }

  return (
    <Screen
      overlay={
        isSetupOpen && (
          <SetupSheet
            setup={setup}
            onChange={(changes) => setSetup({ ...setup, ...changes })}
            onClose={() => setIsSetupOpen(false)}
          />
        )
      }
    >
      <Header title="AI Mode" subtitle={describeSetup(setup)}>
        <IconButton
          icon="options-outline"
          label="Change raag, taal or type"
          onPress={() => setIsSetupOpen(true)}
        />
      </Header>
      <FormScrollView
        contentContainerStyle={[layout.form, { paddingHorizontal: spacing.notation }]}
      >
        <HintField type={setup.type} hint={hint} onChange={setHint} />
        <Button
          variant="ai"
          icon={isOnline ? 'sparkles' : 'cloud-offline-outline'}
          label={isOnline ? 'Suggest' : 'Suggestions need a connection'}
          isProminent
          isBusy={isLoading}
          disabled={!isOnline || blockedUntil !== null}
          onPress={submitRequest}
        />
        {blockedUntil !== null && <Notice tone="warning" message={describeQuota(blockedUntil)} />}
        {problem === 'error' && (
          <Notice tone="fail" message="Couldn't get suggestions, try again" />
        )}
        {problem === 'noneValid' && (
          <Notice tone="warning" message="No valid suggestions; try another hint" />
        )}
        {suggestions.map((suggestion) =>
          suggestion.isDiscarded ? (
            <Notice
              key={suggestion.key}
              message={`Discarded: ${getSuggestionTitle(suggestion)}`}
              action={{ label: 'Undo', onPress: () => setDiscarded(suggestion.key, false) }}
            />
          ) : (
            <SuggestionCard
              key={suggestion.key}
              suggestion={suggestion}
              setup={setup}
              onUse={openInEditor}
              onDiscard={() => setDiscarded(suggestion.key, true)}
            />
          ),
        )}
        {suggestions.length === 0 && (
          <EmptyState
            icon="sparkles"
            color={colors.aiText}
            title={isLoading ? 'Composing…' : 'Three ideas at a time'}
            message="Each is checked before you see it. Only the raag, taal, type, laya and your hint are sent."
          />
        )}
      </FormScrollView>
    </Screen>
  );
}
