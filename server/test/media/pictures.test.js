import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { after, describe, it } from 'node:test';
import { MEGABYTE } from '@lukluk/domain/api/uploads';
import {
  PICTURE_SIZES,
  PICTURE_URL_PATTERN,
  pictureUrlAt,
  previewUrlOf,
} from '@lukluk/domain/media/pictures';
import sharp from 'sharp';
import { createShop } from '../../../test/support/factories.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { fileForm, plainPicture } from '../../../test/support/uploads.js';
import { UPLOADS_PER_USER } from '../../src/features/media/receivePicture.js';

describe('pictures', async () => {
  const server = await startTestServer();
  after(server.stop);
  const { owner } = await createShop(server);

  const send = (content) => owner.post('/media', fileForm(content));
  const upload = async (picture) => (await send(await picture.toBuffer())).url;
  const download = async (url) => sharp(await (await fetch(server.url + url)).arrayBuffer());
  const metadataOf = async (url) => (await download(url)).metadata();

  it('are stored in every size, at addresses that can be cached for good', async () => {
    const url = await upload(plainPicture('teal', 2400, 1200).jpeg());
    assert.match(url, PICTURE_URL_PATTERN);
    for (const [size, side] of Object.entries(PICTURE_SIZES)) {
      const { format, width, height } = await metadataOf(pictureUrlAt(url, size));
      assert.deepEqual([format, width, height], ['webp', side, side / 2]);
    }
    assert.equal((await metadataOf(previewUrlOf(url))).format, 'jpeg');
    assert.match((await fetch(server.url + url)).headers.get('cache-control'), /immutable/);
  });

  it('are turned upright, and lose where they were taken', async () => {
    const onItsSide = plainPicture('teal', 300, 200)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '17/1 44/1 0/1' } });
    const { width, height, exif } = await metadataOf(await upload(onItsSide.jpeg()));
    assert.deepEqual([width, height, exif], [200, 300, undefined]);
  });

  it('keep their transparency, which a link preview shows as white', async () => {
    const url = await upload(plainPicture('transparent').png());
    assert.equal((await (await download(url)).stats()).isOpaque, false);
    const [red] = await (await download(previewUrlOf(url))).raw().toBuffer();
    assert.equal(red, 255);
  });

  it('are stored once when several uploads race', async () => {
    const urls = await Promise.all([1, 2, 3].map(() => upload(plainPicture('gold').webp())));
    assert.equal(new Set(urls).size, 1);
    const folders = await readdir(server.settings.mediaDir);
    assert.deepEqual(
      folders.filter((name) => name.startsWith('.')),
      [],
    );
  });

  it('must really be a whole JPEG, PNG or WebP', async () => {
    const png = await plainPicture('teal', 800).png().toBuffer();
    const others = [
      '',
      'not a picture',
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      await plainPicture('teal').gif().toBuffer(),
      png.subarray(0, png.length / 2),
    ];
    for (const content of others) {
      await assert.rejects(send(content), { status: 400, code: 'unsupported_picture' });
    }
  });

  it('are limited in bytes and in pixels', async () => {
    await assert.rejects(send(Buffer.alloc(10 * MEGABYTE + 1)), {
      status: 413,
      code: 'file_too_large',
    });
    await assert.rejects(upload(plainPicture('teal', 8001).png()), {
      status: 413,
      code: 'too_many_pixels',
    });
  });

  it('must come in a well-formed multipart body', async () => {
    await assert.rejects(owner.post('/media', {}), { status: 400, code: 'file_required' });
    const headers = { 'content-type': 'multipart/form-data; boundary=x' };
    await assert.rejects(owner.post('/media', {}, headers), {
      status: 400,
      code: 'unreadable_request',
    });
  });

  it('are limited in rate for each user', async () => {
    const { owner: keen } = await createShop(server);
    await server.rateLimits.spend(UPLOADS_PER_USER, keen.user.id, UPLOADS_PER_USER.times);
    await assert.rejects(keen.post('/media', fileForm('')), { status: 429 });
    await upload(plainPicture('teal').png());
  });
});
