import { useEffect } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Sheet, type SheetProps } from '../../../components/ui/Sheet';
import { layout } from '../../../constants/layout';
import { useOverlays } from '../../../contexts/OverlayContext';
import { useRuntime } from '../../../contexts/RuntimeContext';
import { buildFileName } from '../../../services/export/fileName';
import type { DamagedRecord } from '../../../services/library/summaryIndex';
import { useConfirmDelete } from '../useConfirmDelete';

const SHOWN_ID_LENGTH = 8;

function DamagedItem({ id, title = `Untitled (${id.slice(0, SHOWN_ID_LENGTH)})` }: DamagedRecord) {
  const { library, services } = useRuntime();
  const { showToast } = useOverlays();
  const confirmDelete = useConfirmDelete();

  async function shareRecord(): Promise<void> {
    try {
      const fileName = buildFileName(`Damaged ${title}`, 'json');
      await services.files.shareText(
        fileName,
        'application/json',
        await library.readRecordText(id),
      );
    } catch {
      showToast('Couldn’t share, try again');
    }
  }

  return (
    <View style={[layout.card, layout.stack]}>
      <AppText variant="strong">{title}</AppText>
      <View style={layout.stretchRow}>
        <Button
          label="Share"
          aria-label={`Share ${title}`}
          icon="share-outline"
          variant="secondary"
          onPress={shareRecord}
          style={layout.fill}
        />
        <Button
          label="Delete"
          aria-label={`Delete ${title}`}
          icon="trash-outline"
          variant="outline"
          onPress={() => confirmDelete(id, `The damaged “${title}”`)}
          style={layout.fill}
        />
      </View>
    </View>
  );
}

export function DamagedSheet({
  records,
  onClose,
}: SheetProps & { readonly records: readonly DamagedRecord[] }) {
  useEffect(() => {
    if (records.length === 0) onClose();
  }, [onClose, records]);

  return (
    <Sheet title="Damaged compositions" onClose={onClose}>
      <AppText>
        These have been left exactly as they were found. Import a backup to get one back, or share
        it as it is, so that someone can recover its notes.
      </AppText>
      {records.map((record) => (
        <DamagedItem key={record.id} {...record} />
      ))}
    </Sheet>
  );
}
