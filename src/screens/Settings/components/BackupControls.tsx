import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { layout } from '../../../constants/layout';
import { useOverlays } from '../../../contexts/OverlayContext';
import { useRuntime } from '../../../contexts/RuntimeContext';
import { useSetting } from '../../../hooks/useSetting';
import { useToday } from '../../../hooks/useToday';
import { formatDay } from '../../../services/dates';
import { getBackupFileName } from '../../../services/storage/backupFile';
import { describeOmissions } from '../describeOmissions';

export function BackupControls() {
  const { services, createBackup } = useRuntime();
  const { showDialog } = useOverlays();
  const [lastBackupAt, setLastBackupAt] = useSetting('lastBackupAt');
  const today = useToday();
  // Null when no backup is running.
  const [percent, setPercent] = useState<number | null>(null);

  const showFailure = (message: string) => showDialog({ title: 'Couldn’t back up', message });

  async function shareBackup(): Promise<void> {
    const result = await createBackup(setPercent);
    if (!result.ok) return showFailure(result.reason);
    const { text, createdAt } = result.value;
    await services.files.shareText(getBackupFileName(createdAt), 'application/json', text);
    setLastBackupAt(createdAt);
    const omissions = describeOmissions(result.value);
    if (omissions) showDialog({ title: 'This backup is not complete', message: omissions });
  }

  function startBackup(): void {
    setPercent(0);
    shareBackup()
      .catch(() => showFailure('The backup could not be made. Free some space and try again.'))
      .finally(() => setPercent(null));
  }

  return (
    <>
      <AppText>
        One file of up to 50 MB with every composition, its practice history and these settings.
        Keep it somewhere other than this device. To restore it, use Import in the library.
      </AppText>
      <View style={layout.stack}>
        <Button
          label="Back up library"
          icon="share-outline"
          testID="backup"
          isBusy={percent !== null}
          onPress={startBackup}
        />
        {percent === null ? (
          <AppText variant="detail" isCentered>
            Last backup: {lastBackupAt ? formatDay(lastBackupAt, today) : 'never'}
          </AppText>
        ) : (
          <ProgressBar label="Backing up" percent={percent} />
        )}
      </View>
    </>
  );
}
