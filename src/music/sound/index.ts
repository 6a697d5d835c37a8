export { renderSamples } from './mixer';
export {
  countSamples,
  getPlayheadPosition,
  planPerformance,
  type Performance,
  type PlayRequest,
} from './performance';
export { createSampleBank, type SampleBank } from './sampleBank';
export { SAMPLE_RATE } from './samples';
export { TONICS, type Tonic } from './tuning';
export { encodeWav } from './wav';
