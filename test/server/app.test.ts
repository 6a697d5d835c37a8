import { createApp } from '../../server/app';
import { DEFAULT_REQUESTS_PER_MINUTE } from '../../server/defaults';

const REQUEST = { raagId: 'yaman', taalId: 'jhaptaal', type: 'tihai', laya: 'madhya', hint: '' };

function createClient(options = {}) {
  const app = createApp({
    createSeed: () => 1,
    getPeerAddress: () => 'peer',
    trustedProxyCount: 0,
    requestsPerMinute: DEFAULT_REQUESTS_PER_MINUTE,
    ...options,
  });
  return (body, headers = {}) =>
    app.request('/suggest', {
      method: 'POST',
      headers,
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
}

test('a valid request gets three candidates with the documented fields', async () => {
  const { candidates } = await (await createClient()(REQUEST)).json();
  expect(candidates.map((candidate) => Object.keys(candidate).sort().join())).toEqual(
    Array(3).fill('division,explanation,gap,notation,phraseLength,startMatra'),
  );
});

test.each([
  [400, 'Unknown raag “megaranji”', { ...REQUEST, raagId: 'megaranji' }],
  [400, 'title', { ...REQUEST, title: 'Gat ending' }],
  [400, 'hint', { ...REQUEST, hint: 'a'.repeat(201) }],
  [400, 'type', { ...REQUEST, type: 'palta' }],
  [400, 'not valid JSON', '{'],
  [413, 'exceeds 4096 bytes', { ...REQUEST, hint: 'a'.repeat(5000) }],
])('a bad request gets %i naming %s', async (expectedStatus, expectedText, body) => {
  const response = await createClient()(body);
  expect([response.status, (await response.json()).error]).toEqual([
    expectedStatus,
    expect.stringContaining(expectedText),
  ]);
});

test('the 121st request in a minute from one address is refused', async () => {
  const postRequest = createClient();
  const statuses = [];
  for (let index = 0; index < 121; index++) {
    statuses.push((await postRequest('{', { 'X-Forwarded-For': `client-${index}` })).status);
  }
  expect(statuses.indexOf(429)).toBe(120);
});

test('behind a proxy, each forwarded client has its own limit', async () => {
  const postRequest = createClient({ trustedProxyCount: 1, requestsPerMinute: 1 });
  const statuses = [];
  for (const header of ['first', 'second', 'other, first']) {
    statuses.push((await postRequest(REQUEST, { 'X-Forwarded-For': header })).status);
  }
  expect(statuses).toEqual([200, 200, 429]);
});

test.each([
  ['2001:db8:1:2::1', '2001:0DB8:1:2:ffff:0:0:9', 429],
  ['2001:db8::1', '2001:db8:0:1::1', 200],
  ['192.0.2.1:5000', '192.0.2.1:5001', 429],
  ['[2001:db8::1]:5000', '[2001:db8::2]:5001', 429],
  ['::ffff:192.0.2.1', '192.0.2.1', 429],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', 200],
])('when %s is at its limit, %s gets %i', async (firstAddress, secondAddress, expectedStatus) => {
  const postRequest = createClient({ trustedProxyCount: 1, requestsPerMinute: 1 });
  await postRequest(REQUEST, { 'X-Forwarded-For': firstAddress });
  const response = await postRequest(REQUEST, { 'X-Forwarded-For': secondAddress });
  expect(response.status).toBe(expectedStatus);
});

test('direct clients in one IPv6 /64 share a limit', async () => {
  const addresses = ['2001:db8::1', '2001:db8::2'];
  const postRequest = createClient({ getPeerAddress: () => addresses.pop(), requestsPerMinute: 1 });
  await postRequest(REQUEST);
  expect((await postRequest(REQUEST)).status).toBe(429);
});
