import { useEffect, useState, type ReactNode } from 'react';
import { colors } from '../constants/theme';
import { useRuntime } from '../contexts/RuntimeContext';
import type { LibraryRecord } from '../services/library/records';
import type { RowResult } from '../services/storage/storageRows';
import { Button } from './ui/Button';
import { EmptyState, LoadingState } from './ui/EmptyState';
import { Header } from './ui/Header';
import { Screen } from './ui/Screen';

const FAILURE_STATES = {
  missing: {
    icon: 'search',
    title: 'This composition is not in your library',
    message: 'It may have been deleted. If you have a backup, import it.',
  },
  damaged: {
    icon: 'alert-circle-outline',
    color: colors.fail,
    title: 'This composition is damaged',
    message:
      'It has been left untouched. Go back to the library to share it as it is, delete it, or import a backup.',
  },
  unreadable: {
    icon: 'time-outline',
    color: colors.sam,
    title: 'Couldn’t open it just now',
    message: 'Your device’s storage did not answer. Nothing has been changed.',
  },
} as const;

interface RecordLoaderProps {
  readonly id: string;
  readonly children: (record: LibraryRecord) => ReactNode;
}

function LoadedRecord({ id, children }: RecordLoaderProps) {
  const { library } = useRuntime();
  // Null while loading.
  const [result, setResult] = useState<RowResult<LibraryRecord> | null>(() => {
    const cachedRecord = library.getCachedRecord(id);
    return cachedRecord && { status: 'found', value: cachedRecord };
  });

  useEffect(() => {
    if (!result) void library.openRecord(id).then(setResult);
  }, [id, library, result]);

  if (result?.status === 'found') return children(result.value);
  return (
    <Screen>
      <Header title="Composition" />
      {result ? (
        <EmptyState {...FAILURE_STATES[result.status]}>
          {result.status === 'unreadable' && (
            <Button label="Try again" onPress={() => setResult(null)} />
          )}
        </EmptyState>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

/** Renders a screen's loading and error states until its record is available. */
export function RecordLoader(props: RecordLoaderProps) {
  // Without the key, a route whose id changes would save one piece's editor over another's record.
  return <LoadedRecord key={props.id} {...props} />;
}
