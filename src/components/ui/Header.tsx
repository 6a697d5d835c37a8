import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { colors, spacing, TOUCH_TARGET } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useIsShort } from '../../hooks/useIsShort';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface HeaderProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly onPressTitle?: () => void;
  /** Trailing buttons. */
  readonly children?: ReactNode;
}

export function Header({ title, subtitle, onPressTitle, children }: HeaderProps) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const isShort = useIsShort();
  const titles = (
    <>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant={isNarrow ? 'compactHeading' : 'heading'}
          numberOfLines={2}
          style={layout.shrink}
        >
          {title}
        </AppText>
        {onPressTitle && <Icon name="chevron-down" size={14} color={colors.quietText} />}
      </View>
      {subtitle !== undefined && (
        <AppText
          variant={isNarrow ? 'caption' : 'detail'}
          color={colors.secondaryText}
          numberOfLines={2}
        >
          {subtitle}
        </AppText>
      )}
    </>
  );
  return (
    <View style={[layout.row, styles.header, isNarrow && styles.narrow, isShort && styles.short]}>
      <IconButton
        icon="chevron-back"
        label="Back"
        testID="back"
        onPress={() => navigation.goBack()}
      />
      {onPressTitle ? (
        <Touchable
          aria-label={`${title}, ${subtitle}. Edit details`}
          onPress={onPressTitle}
          style={styles.titles}
        >
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.notation,
    paddingVertical: spacing.medium,
    borderBottomWidth: 1,
    borderBottomColor: colors.accentHairline,
  },
  narrow: { paddingHorizontal: spacing.small, gap: spacing.hair },
  short: { paddingVertical: 2 },
  titles: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center', paddingLeft: spacing.hair },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.hair },
});
