import { useEffect, useState, type ReactNode } from 'react';
import { colors } from '../constants/theme';
import { useRuntime } from '../contexts/RuntimeContext';
import type { LibraryRecord } from '../services/library/records';
import { EmptyState, LoadingState } from './ui/EmptyState';
import { Header } from './ui/Header';
import { Screen } from './ui/Screen';

interface RecordLoaderProps {
  readonly id: string;
  readonly children: (record: LibraryRecord) => ReactNode;
}

/** Renders a screen's loading and error states until its record is available. */
export function RecordLoader({ id, children }: RecordLoaderProps) {
  const { library } = useRuntime();
  const [record, setRecord] = useState<LibraryRecord | 'loading' | null>('loading');

  useEffect(() => {
    void library.openRecord(id).then(setRecord);
  }, [id, library]);

  if (record && record !== 'loading') return children(record);
  return (
    <Screen>
      <Header title="Composition" />
      {record === 'loading' ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          color={colors.fail}
          title="This composition is damaged"
          message="It could not be read, and has been left untouched. If you exported it earlier, import that file."
        />
      )}
    </Screen>
  );
}
