// Hindi wording for a handout in Devanagari. Callers convert the digits with `formatDigits`.
import { formatMatras, type TickLocation } from '../../music/model';
import { formatDigits } from '../../music/notation';
import { formatPosition, type Tihai, type TihaiVariation } from '../../music/tihai';

const DEVANAGARI_TERMS = new Map(
  Object.entries({
    vilambit: 'विलंबित',
    madhya: 'मध्य',
    drut: 'द्रुत',
    bedam: 'बेदम',
    damdar: 'दमदार',
    chakradar: 'चक्रदार',
    farmaishi: 'फ़रमाइशी',
    kamali: 'कमाली',
    gopuchha: 'गोपुच्छा',
    srotovaha: 'स्रोतोवहा',
    tihai: 'तिहाई',
    surmalika: 'स्वरमालिका',
    palta: 'पलटा',
    sthayi: 'स्थायी',
    antara: 'अंतरा',
    manjha: 'मांझा',
    sanchari: 'संचारी',
    abhog: 'आभोग',
    mukhda: 'मुखड़ा',
    gat: 'गत',
    taan: 'तान',
    toda: 'तोड़ा',
    tukda: 'टुकड़ा',
    theka: 'ठेका',
  }),
);

/**
 * Translates text made only of known terms and numbers, such as "Taan 3", and the names of a drill
 * sheet's parts. Any other text is the user's own, and is returned as it is.
 */
export function translateTerms(text: string): string {
  const drillMatra = /^From matra (\d+)$/.exec(text)?.[1];
  if (drillMatra) return formatDigits(`मात्रा ${drillMatra} से`, 'devanagari');
  const words = text
    .split(' ')
    .map((word) => (/^\d+$/.test(word) ? word : DEVANAGARI_TERMS.get(word.toLowerCase())));
  return words.every(Boolean) ? formatDigits(words.join(' '), 'devanagari') : text;
}

export function describePositionInHindi(
  location: Pick<TickLocation, 'matraNumber' | 'offsetTicks'>,
): string {
  const position = formatPosition(location);
  return position === '1' ? 'सम' : `मात्रा ${position}`;
}

export function describeVariationInHindi(variation: TihaiVariation): string {
  if ('phraseLengths' in variation) {
    return `${translateTerms(variation.kind)}: ${variation.phraseLengths.map(formatMatras).join(', ')}`;
  }
  const interval = variation.kind === 'octave' ? 'सप्तक' : 'स्वर';
  return `हर बार ${Math.abs(variation.count)} ${interval} ${variation.count > 0 ? 'ऊपर' : 'नीचे'}`;
}

function describeLanding({ landing, aimMatra, meetsMukhda }: Tihai): string {
  const aim = describePositionInHindi({ matraNumber: aimMatra, offsetTicks: 0 });
  if (landing.missTicks !== 0) {
    const distance = formatMatras(Math.abs(landing.missTicks));
    return `${aim} से ${distance} मात्रा ${landing.missTicks > 0 ? 'बाद' : 'पहले'}`;
  }
  if (meetsMukhda) return 'मुखड़े से मिलती है';
  return landing.rule === 'lastStroke' ? `${aim} पर आती है` : `${aim} पर समाप्त`;
}

const FAULTS: Readonly<Record<Tihai['status'], string | null>> = {
  lands: null,
  meetsMukhda: null,
  misses: null,
  noLandingStroke: 'पर वहाँ आघात नहीं',
  repeatsDiffer: 'पल्ले एक जैसे नहीं',
  extraRepeat: 'पल्ला तीन से अधिक बार',
  unequalGaps: 'दम बराबर नहीं',
  phraseTooShort: 'पल्ला एक मात्रा से छोटा',
};

export function describeVerdictInHindi(tihai: Tihai): string {
  const fault = FAULTS[tihai.status] ?? (tihai.doRepeatsAgree ? null : FAULTS.repeatsDiffer);
  return [describeLanding(tihai), fault].filter(Boolean).join(', ');
}
