import { createSuggestionClient } from '../../server/client';
import { parseSwaras } from '../../src/music/units';
import { fetchSuggestions } from '../../src/services/suggestions';
import { DEFAULT_SETUP } from '../support/compositions';
import { FIXED_CANDIDATE } from '../support/fakeServices';

const requestSuggestions = () =>
  fetchSuggestions(createSuggestionClient('http://127.0.0.1/'), DEFAULT_SETUP, ' short ');
const mockResponse = (body, status = 200) =>
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(body, { status }));

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] }));
afterEach(() => jest.restoreAllMocks());

test('the request has exactly the five fields', async () => {
  const fetchMock = mockResponse('{"candidates":[]}');
  await requestSuggestions();
  const [url, { body }] = fetchMock.mock.calls[0];
  expect([url, JSON.parse(body)]).toEqual([
    'http://127.0.0.1/suggest',
    { raagId: 'bilawal', taalId: 'teentaal', type: 'tihai', laya: 'madhya', hint: 'short' },
  ]);
});

test('a request is aborted after 20 seconds', async () => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(
      (_, { signal }) =>
        new Promise((_resolve, reject) =>
          signal.addEventListener('abort', () => reject(signal.reason)),
        ),
    );
  const onRejected = jest.fn();
  requestSuggestions().catch(onRejected);
  await jest.advanceTimersByTimeAsync(19_999);
  expect(onRejected).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ name: 'AbortError' }));
});

test.each([
  ['a refusal', '{"candidates":[]}', 429, { message: 'POST /suggest returned status 429' }],
  ['a web page', '<html>', 200, { name: 'SyntaxError' }],
  [
    'the wrong JSON',
    '{"candidates":3}',
    200,
    { issues: [{ code: 'invalid_type', path: ['candidates'] }] },
  ],
])('%s is an error', async (_, body, status, expectedError) => {
  mockResponse(body, status);
  await expect(requestSuggestions()).rejects.toMatchObject(expectedError);
});

test.each([
  ['misses sam', { startMatra: 3 }],
  ['is amber, with no stroke on sam', { startMatra: 8 }],
  [
    'is amber, with repeats that differ',
    { notation: parseSwaras('P m G R S P m G R S P D G R S'), startMatra: 3 },
  ],
  ['leaves the raag', { notation: parseSwaras('g R S g R S g R S') }],
  ['has no repeats', { notation: parseSwaras('S R G m P D N D P') }],
  ['has no such division', { division: 9 }],
  ['has a malformed unit', { notation: [{ kind: 'swara', value: 'Q' }] }],
  ['has parts that do not add up', { parts: [{ name: 'Sthayi', matras: 1e9 }] }],
])('a candidate that %s is dropped', async (_, changes) => {
  mockResponse(
    JSON.stringify({
      candidates: [{ ...FIXED_CANDIDATE, ...changes, explanation: 'Invalid.' }, FIXED_CANDIDATE],
    }),
  );
  expect(await requestSuggestions()).toMatchObject([{ explanation: FIXED_CANDIDATE.explanation }]);
});
