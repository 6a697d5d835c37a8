import { AppText } from '../../../../components/ui/AppText';
import { Disclosure } from '../../../../components/ui/Disclosure';

const TERMS = {
  Matra: 'One beat. An avartan is one whole cycle of the taal.',
  Sam: 'The first matra of the cycle, marked X. A tihai aims for it.',
  Khali: 'The unclapped part of the cycle, marked 0.',
  Mukhda: 'The opening of the gat or sthayi. A tihai may end where it comes in again.',
  P: 'The length of the phrase in matras. It is played three times.',
  G: 'The gap between two phrases. With none the tihai is bedam; with one it is damdar.',
  R: 'The length of the whole tihai: 3 × P + 2 × G.',
  'Last stroke': 'The final stroke sounds on the landing matra.',
  'Phrase end': 'The third phrase finishes just as the landing matra arrives.',
};

export function Glossary() {
  return (
    <Disclosure title="What do sam, P and G mean?">
      {Object.entries(TERMS).map(([term, meaning]) => (
        <AppText key={term} variant="detail">
          <AppText variant="control">{term}.</AppText> {meaning}
        </AppText>
      ))}
    </Disclosure>
  );
}
