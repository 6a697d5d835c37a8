import { View } from 'react-native';
import { Chip } from '../../../components/ui/Chip';
import { ScrollRow } from '../../../components/ui/ScrollRow';
import { TextField } from '../../../components/ui/TextField';
import { layout } from '../../../constants/layout';
import { MAX_HINT_LENGTH } from '../../../music/suggestion';

const QUICK_HINTS = {
  tihai: [
    'from khali',
    'no gap',
    'two cycles',
    'bols',
    'short',
    'rising',
    'stepping',
    'chakradar',
    'tigun',
    'khand',
  ],
  surmalika: ['from khali', 'short', 'long', 'easy', 'dugun', 'low'],
};

interface HintFieldProps {
  readonly type: keyof typeof QUICK_HINTS;
  readonly hint: string;
  readonly onChange: (hint: string) => void;
}

export function HintField({ type, hint, onChange }: HintFieldProps) {
  const clauses = hint
    .split(',')
    .map((clause) => clause.trim())
    .filter(Boolean);

  function toggleClause(clause: string): void {
    const nextHint = (
      clauses.includes(clause) ? clauses.filter((other) => other !== clause) : [...clauses, clause]
    ).join(', ');
    if (nextHint.length <= MAX_HINT_LENGTH) onChange(nextHint);
  }

  return (
    <View style={layout.stack}>
      <TextField
        label="Hint"
        placeholder="Hint (optional)"
        autoCapitalize="none"
        maxLength={MAX_HINT_LENGTH}
        suffix={`${hint.length}/${MAX_HINT_LENGTH}`}
        value={hint}
        onChangeText={onChange}
      />
      <ScrollRow>
        {QUICK_HINTS[type].map((clause) => (
          <Chip
            key={clause}
            label={clause}
            isSelected={clauses.includes(clause)}
            onPress={() => toggleClause(clause)}
          />
        ))}
      </ScrollRow>
    </View>
  );
}
