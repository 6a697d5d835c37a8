import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { PDF_FONT_ASSETS } from '../../constants/fonts';
import { layout } from '../../constants/layout';
import { colors } from '../../constants/theme';
import { useOverlays } from '../../contexts/OverlayContext';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useSetting } from '../../hooks/useSetting';
import { countLayers, type Composition } from '../../music/model';
import { SCRIPTS } from '../../music/notation';
import { analyzeComposition } from '../../music/tihai';
import { formatHeader } from '../../services/export/pdfText';
import { shareAsFile, shareAsPdf, shareAsText } from '../../services/export/shareComposition';
import { NotationPreview } from '../notation/NotationPreview';
import { AppText } from '../ui/AppText';
import { Field } from '../ui/Field';
import { ListRow } from '../ui/ListRow';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet, type SheetProps } from '../ui/Sheet';

const MAX_PREVIEW_CELL_COUNT = 24;

const FORMATS = [
  {
    id: 'pdf',
    icon: 'document-text-outline',
    title: 'Notation PDF',
    detail: 'A4 pages to print for a class',
  },
  {
    id: 'text',
    icon: 'chatbubble-outline',
    title: 'Plain text',
    detail: 'For a chat. It pastes back in.',
  },
  {
    id: 'json',
    icon: 'archive-outline',
    title: 'Composition file',
    detail: 'The whole piece, as .json',
  },
] as const;

type FormatId = (typeof FORMATS)[number]['id'];

export function ExportSheet({
  composition,
  onClose,
}: SheetProps & { readonly composition: Composition }) {
  const { services } = useRuntime();
  const { showDialog } = useOverlays();
  const [appScript] = useSetting('script');
  const [script, setScript] = useState(appScript);
  const [busyFormatId, setBusyFormatId] = useState<FormatId | null>(null);
  const { title, subtitle } = formatHeader(composition, script);

  async function shareFormat(formatId: FormatId): Promise<void> {
    // Android rejects a second share request while the first is open.
    if (busyFormatId) return;
    setBusyFormatId(formatId);
    try {
      if (formatId === 'pdf') await shareAsPdf(services, composition, script, PDF_FONT_ASSETS);
      else if (formatId === 'text') await shareAsText(services, composition, script);
      else await shareAsFile(services, composition);
    } catch {
      showDialog({
        title: 'Couldn’t export',
        message: 'Check that this device has free space, then try again.',
      });
    }
    setBusyFormatId(null);
  }

  return (
    <Sheet title="Export and share" onClose={onClose}>
      <SegmentedControl
        label="Notation script"
        options={SCRIPTS}
        value={script}
        onChange={setScript}
      />
      {FORMATS.map(({ id, ...row }) => (
        <ListRow
          key={id}
          {...row}
          testID={`export-${id}`}
          trailing={
            busyFormatId === id ? (
              <ActivityIndicator aria-label="Exporting" color={colors.accent} />
            ) : undefined
          }
          onPress={() => shareFormat(id)}
        />
      ))}
      <Field label="Preview">
        <View style={layout.center}>
          <AppText variant="strong" isCentered>
            {title}
          </AppText>
          <AppText variant="caption" isCentered>
            {subtitle}
          </AppText>
        </View>
        <NotationPreview
          composition={composition}
          tihaiMarks={analyzeComposition(composition).marks}
          script={script}
          maxMatraCount={MAX_PREVIEW_CELL_COUNT / countLayers(composition.sections)}
        />
      </Field>
    </Sheet>
  );
}
