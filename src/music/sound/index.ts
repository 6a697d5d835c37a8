export { CROSSFADE_SAMPLES, crossfadeSamples, findChunkEnd } from './chunks';
export { continuePerformance, type Cue } from './continuation';
export { hasGat } from './gat';
export { renderSamples } from './mixer';
export {
  convertTickToSample,
  countSamples,
  planPerformance,
  type Performance,
  type PlayRequest,
} from './performance';
export { getProgress, type Progress } from './progress';
export { createSampleBank, type SampleBank } from './sampleBank';
export { convertSecondsToSamples, SAMPLE_RATE } from './samples';
export { TONICS, type Tonic } from './tuning';
export { encodeWav } from './wav';
