import { getRaag, getTaal } from '../../music/catalog';
import { ListRow } from '../ui/ListRow';
import { describeVibhags, RaagScale } from './descriptions';

export function RaagField({
  raagId,
  onPress,
}: {
  readonly raagId: string;
  readonly onPress: () => void;
}) {
  const raag = getRaag(raagId);
  return (
    <ListRow overline="Raag" title={raag.name} testID="raag-picker" onPress={onPress}>
      <RaagScale raag={raag} />
    </ListRow>
  );
}

export function TaalField({
  taalId,
  onPress,
}: {
  readonly taalId: string;
  readonly onPress: () => void;
}) {
  const taal = getTaal(taalId);
  return (
    <ListRow
      overline="Taal"
      title={taal.name}
      detail={describeVibhags(taal)}
      testID="taal-picker"
      onPress={onPress}
    />
  );
}
