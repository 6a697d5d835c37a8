import { buildSync } from 'esbuild';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { createApp } from '../../server/app';
import { createHttpServer } from '../../server/httpServer';

const HOST = '127.0.0.1';
const TIMEOUT_MS = 300;
const BODY = JSON.stringify({
  raagId: 'yaman',
  taalId: 'jhaptaal',
  type: 'tihai',
  laya: 'madhya',
  hint: '',
});

async function startServer() {
  const app = createApp({
    createSeed: () => 1,
    getPeerAddress: () => 'peer',
    trustedProxyCount: 0,
    requestsPerMinute: 10,
  });
  const { server, shutDown } = createHttpServer(app, TIMEOUT_MS);
  await once(server.listen(0, HOST), 'listening');
  const closed = once(server, 'close');
  return { port: server.address().port, shutDown, closed };
}

/** Resolves once the server has read the headers and is waiting for the body. */
async function sendHeaders(port, lengthHeader = `Content-Length: ${BODY.length}`) {
  const socket = connect(port, HOST).setEncoding('utf8');
  socket.write(
    `POST /suggest HTTP/1.1\r\nHost: ${HOST}\r\nExpect: 100-continue\r\n${lengthHeader}\r\n\r\n`,
  );
  let text = '';
  socket.on('data', (chunk) => (text += chunk));
  const responseText = once(socket, 'close').then(() => text);
  await once(socket, 'data');
  return { socket, responseText };
}

async function waitUntilRefused(port) {
  for (let isAccepted = true; isAccepted;) {
    const socket = connect(port, HOST);
    isAccepted = await once(socket, 'connect').then(
      () => true,
      () => false,
    );
    socket.destroy();
  }
}

afterEach(() => jest.restoreAllMocks());

test.each(['Content-Length: 50', 'Transfer-Encoding: chunked'])(
  'a stalled body with %s gets a 408 and logs nothing',
  async (lengthHeader) => {
    const logError = jest.spyOn(console, 'error');
    const { port, shutDown, closed } = await startServer();
    const text = await (await sendHeaders(port, lengthHeader)).responseText;
    shutDown();
    await closed;
    expect(text).toContain('HTTP/1.1 408');
    expect(logError).not.toHaveBeenCalled();
  },
);

test('a stalled body does not prevent shutdown', async () => {
  const { port, shutDown, closed } = await startServer();
  await sendHeaders(port);
  shutDown();
  await expect(closed).resolves.toEqual([]);
});

test('on SIGTERM the server answers the request in flight, then exits with status 0', async () => {
  const { outputFiles } = buildSync({
    entryPoints: ['server/main.ts'],
    bundle: true,
    platform: 'node',
    write: false,
  });
  const child = spawn(process.execPath, ['-'], { env: { ...process.env, HOST, PORT: '0' } });
  const exited = once(child, 'exit');
  child.stdin.end(outputFiles[0].text);
  try {
    const port = Number(/\d+/.exec(String(await once(child.stdout, 'data'))));
    const { socket, responseText } = await sendHeaders(port);
    child.kill('SIGTERM');
    await waitUntilRefused(port);
    socket.write(BODY);
    expect(await responseText).toMatch(/200 OK.*connection: close.*"candidates":\[\{/is);
    expect(await exited).toEqual([0, null]);
  } finally {
    child.kill('SIGKILL');
  }
});
