import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../../constants/layout';
import { colors, TOUCH_TARGET } from '../../../constants/theme';
import { useEditorState } from '../../../contexts/EditorContext';
import { getTaal } from '../../../music/catalog';
import type { Section } from '../../../music/model';
import type { Verdict } from '../../../music/tihai';
import { formatCount } from '../../../utils/numbers';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

export const SECTION_HEADING_HEIGHT = 34;

interface SectionHeadingProps extends Pick<Section, 'name' | 'taalId' | 'avartans'> {
  readonly sectionIndex: number;
  /** The top of the section's first row. */
  readonly rowTop: number;
  readonly verdict?: Verdict | null;
  readonly onPress: (sectionIndex: number) => void;
}

export const SectionHeading = memo(function SectionHeading({
  name,
  taalId,
  avartans,
  sectionIndex,
  rowTop,
  verdict,
  onPress,
}: SectionHeadingProps) {
  const hasOwnTaal = useEditorState((state) => state.composition.taalId !== taalId);
  const summary = `${getTaal(taalId).name} · ${formatCount(avartans, 'avartan')}`;
  return (
    <Touchable
      aria-label={`${name}, ${summary}. Section options`}
      accessibilityHint={verdict?.label}
      onPress={() => onPress(sectionIndex)}
      style={[styles.target, { top: rowTop - SECTION_HEADING_HEIGHT }]}
    >
      <View style={[layout.row, styles.heading]}>
        <AppText variant="label" color={colors.secondaryText} numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        <View style={[layout.row, styles.status]}>
          {verdict && <Badge {...verdict} isCompact testID="section-verdict" />}
          {(!verdict || hasOwnTaal) && (
            <AppText variant="caption" numberOfLines={1} style={layout.fill}>
              {summary}
            </AppText>
          )}
        </View>
        <Icon name="ellipsis-horizontal" size={18} color={colors.quietText} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  // The target extends over the matra numbers below the heading.
  target: { position: 'absolute', left: 0, right: 0, height: TOUCH_TARGET },
  heading: { height: SECTION_HEADING_HEIGHT },
  // The margin leaves room for the part's fold button, which is drawn over the heading.
  status: { flex: 1, marginRight: TOUCH_TARGET },
  name: { maxWidth: '45%' },
});
