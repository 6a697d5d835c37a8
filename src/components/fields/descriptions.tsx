import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import type { Raag, Taal } from '../../music/catalog';
import { UnitLine } from '../notation/UnitLine';
import { AppText } from '../ui/AppText';

export function RaagScale({ raag }: { readonly raag: Raag }) {
  return (
    <View style={[layout.wrapRow, styles.scale]}>
      <UnitLine groups={raag.aroha} />
      {raag.thaat !== null && <AppText variant="detail">· {raag.thaat} thaat</AppText>}
    </View>
  );
}

export function describeVibhags(taal: Taal): string {
  return `${taal.matras} matras · ${taal.vibhags.join(' + ')}`;
}

const styles = StyleSheet.create({ scale: { rowGap: 0 } });
