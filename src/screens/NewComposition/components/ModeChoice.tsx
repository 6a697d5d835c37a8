import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { ChoiceCard } from '../../../components/ui/ChoiceCard';
import { Icon } from '../../../components/ui/Icon';
import { layout } from '../../../constants/layout';
import { MODE_APPEARANCE } from '../../../constants/modes';
import { useAvailableModes } from '../../../hooks/useAvailableModes';
import type { Mode } from '../../../music/model';

export function ModeChoice({
  value,
  onChange,
}: {
  readonly value: Mode;
  readonly onChange: (mode: Mode) => void;
}) {
  const modes = useAvailableModes();
  return (
    <View role="radiogroup" aria-label="Mode" style={layout.stretchRow}>
      {modes.map((mode) => (
        <ChoiceCard
          key={mode}
          isSelected={mode === value}
          onPress={() => onChange(mode)}
          style={layout.fill}
        >
          <Icon name={MODE_APPEARANCE[mode].icon} color={MODE_APPEARANCE[mode].tint} />
          <AppText variant="control">{MODE_APPEARANCE[mode].name}</AppText>
        </ChoiceCard>
      ))}
    </View>
  );
}
