import { NotationPreview } from '../../../components/notation/NotationPreview';
import { layOutSection } from '../../../music/edits';
import { createComposition, replaceSections } from '../../../music/model';
import { parseSwaraCells } from '../../../music/units';

// Madhuvanti shows every mark: komal, tivra, mandra and taar.
const CELLS = parseSwaraCells(".NS gM P - N S'");

const SAMPLE = replaceSections(
  createComposition({
    type: 'surmalika',
    mode: 'expert',
    raagId: 'madhuvanti',
    taalId: 'dadra',
    laya: 'madhya',
    tempoBpm: 120,
    baseOctave: 'madhya',
  }),
  layOutSection({ name: '', taalId: 'dadra', layers: [CELLS] }),
);

export function ScriptSample() {
  return <NotationPreview composition={SAMPLE} />;
}
