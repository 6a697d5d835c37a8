export { getStepTicks, measureClosingStroke, measurePulse, trimPhrase } from './phrase';
export { writeTihai, type WrittenTihai } from './write';
