import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import type { IconName } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import { layout } from '../../../constants/layout';
import { colors, spacing } from '../../../constants/theme';

interface SettingsGroupProps {
  readonly icon: IconName;
  readonly title: string;
  readonly children: ReactNode;
}

export function SettingsGroup({ icon, title, children }: SettingsGroupProps) {
  return (
    <View style={styles.group}>
      <View style={layout.row}>
        <IconTile icon={icon} color={colors.accentText} size={34} />
        <AppText role="heading" variant="heading" style={layout.fill}>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    gap: spacing.medium,
    paddingTop: spacing.hair,
    paddingBottom: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.accentHairline,
  },
});
