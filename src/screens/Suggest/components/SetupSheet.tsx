import { usePicker } from '../../../components/pickers/usePicker';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { SoundFields } from '../../../components/SoundFields';
import { COMPOSED_TYPES } from '../../../music/composition';
import type { SuggestionSetup } from '../../../services/suggestions';

interface SetupSheetProps extends SheetProps {
  readonly setup: SuggestionSetup;
  readonly onChange: (changes: Partial<SuggestionSetup>) => void;
}

export function SetupSheet({ setup, onChange, onClose }: SetupSheetProps) {
  const picker = usePicker(setup, onChange);
  return (
    picker.sheet ?? (
      <Sheet title="What to suggest" onClose={onClose}>
        <SegmentedControl
          label="Type"
          options={COMPOSED_TYPES}
          value={setup.type}
          onChange={(type) => onChange({ type })}
        />
        {picker.raagField}
        {picker.taalField}
        <SoundFields value={setup} onChange={onChange} />
      </Sheet>
    )
  );
}
