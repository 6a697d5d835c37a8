export {
  buildTihai,
  createBuilderDraft,
  getDraftTarget,
  type BuilderDraft,
  type BuiltTihai,
} from './builder';
export {
  composeTihaiSpans,
  getOuterShape,
  measureMaterial,
  type Placement,
  type TihaiMaterial,
} from './design';
export {
  listPhraseFits,
  listPlacements,
  ratePlacement,
  type LandingTarget,
  type PhraseFit,
} from './solver';
