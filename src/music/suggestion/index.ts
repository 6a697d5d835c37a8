export {
  MAX_CANDIDATE_COUNT,
  MAX_HINT_LENGTH,
  suggestionRequestSchema,
  type Candidate,
  type SuggestionRequest,
} from './protocol';
export { validateCandidate, type Suggestion } from './validate';
export { describeStartMatra, getSuggestionTitle } from './wording';
