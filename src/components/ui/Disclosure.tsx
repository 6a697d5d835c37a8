import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { colors, TOUCH_TARGET } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A heading that expands to show less common content. */
export function Disclosure({
  title,
  children,
}: {
  readonly title: string;
  readonly children: ReactNode;
}) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={[layout.stack, styles.frame]}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[layout.row, styles.toggle]}
      >
        <AppText variant="strong" color={colors.secondaryText} style={layout.fill}>
          {title}
        </AppText>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={20}
          color={colors.quietText}
        />
      </Touchable>
      {isExpanded && children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingTop: 6, borderTopWidth: 1, borderTopColor: colors.cardBorder },
  toggle: { minHeight: TOUCH_TARGET },
});
