import { SoundFields } from '../../../components/fields/SoundFields';
import { usePicker } from '../../../components/fields/usePicker';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Sheet, type SheetProps } from '../../../components/ui/Sheet';
import { COMPOSED_TYPES } from '../../../music/model';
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
