import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import { Touchable } from '../../../components/ui/Touchable';
import { layout } from '../../../constants/layout';
import { MODE_APPEARANCE } from '../../../constants/modes';
import { applyAlpha, colors, radii, spacing } from '../../../constants/theme';
import type { Mode } from '../../../music/model';

export function ModeCard({ mode, onPress }: { readonly mode: Mode; readonly onPress: () => void }) {
  const { name, tagline, icon, fill, onFill } = MODE_APPEARANCE[mode];
  return (
    <Touchable
      testID={`mode-${mode}`}
      onPress={onPress}
      style={[styles.card, { backgroundColor: fill }]}
    >
      <IconTile
        icon={icon}
        color={onFill}
        size={52}
        backgroundColor={applyAlpha(colors.text, 0.22)}
      />
      <View style={layout.fill}>
        <AppText variant="title" color={onFill}>
          {name} Mode
        </AppText>
        <AppText color={onFill}>{tagline}</AppText>
      </View>
      <Icon name="chevron-forward" color={onFill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 88,
    padding: spacing.card,
    borderRadius: radii.modeCard,
  },
});
