import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { colors, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListRowProps {
  readonly title: string;
  readonly overline?: string;
  readonly detail?: string;
  readonly icon?: IconName;
  /** Shown below the text. */
  readonly children?: ReactNode;
  /** Defaults to a chevron when the row is pressable. */
  readonly trailing?: ReactNode;
  readonly isSelected?: boolean;
  readonly onPress?: () => void;
  readonly testID?: string;
}

/** A card with a title, optional details and a trailing control. */
export function ListRow({
  title,
  overline,
  detail,
  icon,
  children,
  trailing,
  isSelected,
  onPress,
  testID,
}: ListRowProps) {
  const style = [layout.card, styles.row, isSelected && styles.selected];
  const content = (
    <>
      {icon && <IconTile icon={icon} color={colors.accentText} size={40} />}
      <View style={styles.text}>
        {overline !== undefined && <AppText variant="label">{overline}</AppText>}
        <AppText variant="strong">{title}</AppText>
        {detail !== undefined && <AppText variant="detail">{detail}</AppText>}
        {children}
      </View>
      {trailing ??
        (onPress && (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'chevron-forward'}
            size={20}
            color={isSelected ? colors.accentText : colors.quietText}
          />
        ))}
    </>
  );
  return onPress ? (
    <Touchable testID={testID} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View testID={testID} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingVertical: 10,
    paddingRight: spacing.medium,
  },
  selected: { borderColor: colors.accent, borderWidth: 2, backgroundColor: colors.accentFill },
  text: { flex: 1, gap: 1 },
});
