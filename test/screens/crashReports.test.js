import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { reportCrash, startCrashReports } from '../../app/src/services/crashReports';
import { signIn, signOut } from '../../app/src/stores/session';

// Jest's React Native has no network, so Sentry's requests go out through Node.
const fetchThroughNode = (url, { method, headers, body }) =>
  new Promise((resolve, reject) => {
    const reply = ({ statusCode }) => resolve({ status: statusCode, headers: new Map() });
    request(url, { method, headers, agent: false }, reply).on('error', reject).end(body);
  });

test('a crash is reported with the user’s id and nothing else personal', async () => {
  const sink = createServer().listen(0, '127.0.0.1');
  await once(sink, 'listening');
  globalThis.fetch = fetchThroughNode;
  // Sentry's housekeeping would keep Jest from ending.
  jest.spyOn(globalThis, 'setInterval').mockImplementation();

  startCrashReports(`http://key@127.0.0.1:${sink.address().port}/1`);
  await signIn({ token: 'secret-token', user: { id: '42', name: 'Mere Kalo' } });
  reportCrash(new Error('No quote for mere@example.com on +678 555 1234'));

  async function receive() {
    const [received, response] = await once(sink, 'request');
    return text(received).finally(() => response.end());
  }
  const envelope = await receive();
  await signOut();
  reportCrash(new Error('A guest’s crash'));
  expect(await receive().finally(() => sink.close())).not.toContain('"user":');

  const event = JSON.parse(envelope.split('\n').at(-1));
  expect(event.user).toEqual({ id: '42' });
  expect(event.exception.values[0].value).toBe('No quote for [removed] on [removed]');
  expect(event.sdk.settings.infer_ip).toBe('never');
  expect(envelope).not.toMatch(/secret-token|Mere Kalo|"(breadcrumbs|request|contexts)":/);
});
