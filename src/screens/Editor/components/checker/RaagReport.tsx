import { View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Badge } from '../../../../components/ui/Badge';
import { Field } from '../../../../components/ui/Field';
import { Notice } from '../../../../components/ui/Notice';
import { PagedItems } from '../../../../components/ui/PagedItems';
import { layout } from '../../../../constants/layout';
import { getRaag } from '../../../../music/catalog';
import { listDirectionHints, type DirectionHint } from '../../../../music/melody';
import { getPart, getPartTitle } from '../../../../music/model';
import { analyzeComposition, getRaagVerdict } from '../../../../music/tihai';
import { describeSwara } from '../../../../music/units';
import { describeAddress, OutsideRaagList, type RaagFindingsProps } from './OutsideRaagList';

/** A surmalika's notes against its raag, and its parts against its taal. */
export function RaagReport({ composition, onJump }: RaagFindingsProps) {
  const raag = getRaag(composition.raagId);
  const verdict = getRaagVerdict(composition);
  const hints = listDirectionHints(composition);
  const taalChecks = analyzeComposition(composition).parts.flatMap(({ taalCheck }, partIndex) =>
    taalCheck
      ? { ...taalCheck, title: getPartTitle(composition, getPart(composition.sections, partIndex)) }
      : [],
  );
  const summaries = {
    pass: `Every swara belongs to ${raag.name}.`,
    fail: `${raag.name} does not use these swaras. You may still keep them.`,
    neutral: `Swaras you write are checked against ${raag.name}.`,
  };

  const renderTaalCheck = ({ tone, title, description }: (typeof taalChecks)[number]) => (
    <View testID={tone === 'warning' ? 'checker-warning' : undefined}>
      <Notice tone={tone} message={`${title}: ${description}`} />
    </View>
  );

  const renderHint = ({ address, swara, direction }: DirectionHint) => (
    <Notice
      message={`${raag.name} usually takes ${describeSwara(swara)} only on the way ${direction === 'rising' ? 'down' : 'up'}. ${describeAddress(composition, address)}.`}
      action={{ label: 'Show', onPress: () => onJump(address) }}
    />
  );

  return (
    <>
      <View style={layout.wrapRow}>
        <Badge {...verdict} />
        <AppText>{summaries[verdict.tone]}</AppText>
      </View>
      <OutsideRaagList composition={composition} onJump={onJump} />
      {taalChecks.length > 0 && (
        <Field label="In taal">
          <PagedItems items={taalChecks} renderItem={renderTaalCheck} />
        </Field>
      )}
      {hints.length > 0 && (
        <Field label="Worth a listen">
          <PagedItems items={hints} renderItem={renderHint} />
        </Field>
      )}
    </>
  );
}
