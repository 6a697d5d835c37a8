import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '../../../constants/layout';
import { colors, TOUCH_TARGET } from '../../../constants/theme';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { SECTION_HEADING_HEIGHT } from './SectionHeading';

interface FoldButtonProps {
  readonly partIndex: number;
  readonly partTitle: string;
  readonly isFolded: boolean;
  /** The top of the part's first row. */
  readonly rowTop: number;
  readonly onChange: (partIndex: number, isFolded: boolean) => void;
}

/** Shows or hides a part's blank rows. It sits on the part's heading, beside the menu icon. */
export const FoldButton = memo(function FoldButton(props: FoldButtonProps) {
  const { partIndex, partTitle, isFolded, rowTop, onChange } = props;
  return (
    <Touchable
      aria-label={`${isFolded ? 'Show' : 'Hide'} blank rows of ${partTitle}`}
      onPress={() => onChange(partIndex, !isFolded)}
      style={[layout.center, styles.button, { top: rowTop - SECTION_HEADING_HEIGHT }]}
    >
      <Icon
        name={isFolded ? 'chevron-expand' : 'chevron-collapse'}
        size={18}
        color={colors.accentText}
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  // Like the heading, the target extends over the matra numbers below it.
  button: {
    position: 'absolute',
    right: 32,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    paddingBottom: TOUCH_TARGET - SECTION_HEADING_HEIGHT,
  },
});
