// A link opens the installed app only if the site and the app's native configuration agree.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { after, describe, it } from 'node:test';
import { promisify } from 'node:util';
import { startTestServer } from '../../../test/support/testServer.js';

const FINGERPRINT = Array(32).fill('AB').join(':');

async function nativeConfigFor(PUBLIC_URL) {
  const { stdout } = await promisify(execFile)(
    'npx',
    ['expo', 'config', '--type', 'introspect', '--json'],
    {
      cwd: new URL('../../../app', import.meta.url),
      env: { ...process.env, EXPO_OFFLINE: '1', PUBLIC_URL },
    },
  );
  return JSON.parse(stdout);
}

function assertOpensScreensOnly(prefixes) {
  const paths = ['/shops/a', '/quotes/1', '/shared/a', '/api/shops/a', '/media/a/full.webp'];
  const opened = paths.filter((path) => prefixes.some((prefix) => path.startsWith(prefix)));
  assert.deepEqual(opened, ['/shops/a', '/quotes/1']);
}

describe('the site', async () => {
  const env = { APPLE_TEAM_ID: 'ABCDE12345', ANDROID_FINGERPRINTS: FINGERPRINT.toLowerCase() };
  const server = await startTestServer({ env });
  after(server.stop);
  const read = (file, { url } = server) => fetch(`${url}/.well-known/${file}`);

  it('names the app to iOS, with the paths that open it', async () => {
    const response = await read('apple-app-site-association');
    assert.match(response.headers.get('content-type'), /^application\/json/);
    const [{ appIDs, components }] = (await response.json()).applinks.details;
    assert.deepEqual(appIDs, ['ABCDE12345.vu.lukluk.app']);
    assertOpensScreensOnly(components.map((component) => component['/'].replace('*', '')));
  });

  it('names the app to Android', async () => {
    const [{ target }] = await (await read('assetlinks.json')).json();
    assert.equal(target.package_name, 'vu.lukluk.app');
    assert.deepEqual(target.sha256_cert_fingerprints, [FINGERPRINT]);
  });

  it('answers with no page where no app is set', async (test) => {
    const plain = await startTestServer();
    test.after(plain.stop);
    const response = await read('apple-app-site-association', plain);
    assert.equal((await response.json()).error.code, 'not_found');
  });
});

describe('the native configuration', () => {
  it('takes the same links, adopts scenes, and numbers the build', async () => {
    const { ios, android } = await nativeConfigFor('https://lukluk.test');
    assert.deepEqual(ios.entitlements['com.apple.developer.associated-domains'], [
      'applinks:lukluk.test',
    ]);
    assertOpensScreensOnly(android.intentFilters[0].data.map(({ pathPrefix }) => pathPrefix));
    assert.ok(ios.infoPlist.UIApplicationSceneManifest);
    assert.ok(android.versionCode >= 2_000_000);
    assert.equal(ios.infoPlist.CFBundleVersion, String(android.versionCode));
  });

  it('is refused for a server without HTTPS', () =>
    assert.rejects(nativeConfigFor('http://lukluk.test'), /must begin with https/));
});
