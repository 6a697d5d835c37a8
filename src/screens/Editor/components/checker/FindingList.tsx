import { View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Notice } from '../../../../components/ui/Notice';
import type { UnitAddress } from '../../../../music/model';
import type { Finding } from '../../../../music/tihai';
import { formatCount } from '../../../../utils/numbers';

const MAX_LISTED_COUNT = 2;

interface FindingListProps {
  readonly findings: readonly Finding[];
  readonly onJump: (address: UnitAddress) => void;
}

export function FindingList({ findings, onJump }: FindingListProps) {
  const unlistedCount = findings.length - MAX_LISTED_COUNT;
  return (
    <>
      {findings.slice(0, MAX_LISTED_COUNT).map(({ message, address }, index) => (
        <View key={index} testID="checker-warning">
          <Notice
            tone="warning"
            message={message}
            action={address ? { label: 'Show', onPress: () => onJump(address) } : undefined}
          />
        </View>
      ))}
      {unlistedCount > 0 && (
        <AppText variant="caption">
          and {formatCount(unlistedCount, 'more difference')}, flagged on the grid
        </AppText>
      )}
    </>
  );
}
