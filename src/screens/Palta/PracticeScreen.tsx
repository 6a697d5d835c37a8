import { RecordLoader } from '../../components/RecordLoader';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import type { PracticePlan } from '../../music/model';
import type { ScreenProps } from '../../navigation/routes';
import type { LibraryRecord } from '../../services/library/records';
import { SessionSummary } from './components/SessionSummary';
import { SessionView } from './components/SessionView';
import { describePalta } from './describePalta';
import { useGuidedPractice } from './useGuidedPractice';

interface GuidedSessionProps {
  readonly record: LibraryRecord;
  readonly plan: PracticePlan;
  readonly onDone: () => void;
}

function GuidedSession({ record, plan, onDone }: GuidedSessionProps) {
  const practice = useGuidedPractice(record, plan);
  const { composition } = record;
  return (
    <Screen>
      <Header title={composition.title} subtitle={describePalta(composition)} />
      {practice.isFinished ? (
        <SessionSummary record={record} plan={plan} practice={practice} onDone={onDone} />
      ) : (
        <SessionView composition={composition} plan={plan} practice={practice} />
      )}
    </Screen>
  );
}

export function PracticeScreen({ navigation, route }: ScreenProps<'Practice'>) {
  const { id, plan } = route.params;
  return (
    <RecordLoader id={id}>
      {(record) => <GuidedSession record={record} plan={plan} onDone={() => navigation.goBack()} />}
    </RecordLoader>
  );
}
