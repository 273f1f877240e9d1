import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { byStanding, newPhotos, nextToSend, withAdded } from '../src/catalog/photos/batch.js';
import { isPhotoName } from '../src/catalog/photos/fileNames.js';
import { photoMatcher } from '../src/catalog/photos/matching.js';

const CATALOG = [
  { nameEn: 'Safety boot', isGroup: true },
  ...[
    ['BAN-1001', 'Claw hammer 20 oz', 'Marteau arrache-clou'],
    ['BAN-1002', 'Hand saw 550 mm', 'Scie égoïne'],
    ['BAN-1002-2', 'Saw blade'],
    ['00417', 'Builder’s bucket'],
    ['9300675024235', 'Salt & pepper'],
    ['20', 'Anchor bolt M12 × 100'],
    ['2027', 'Tap 1/2"'],
    ['BOOT-9', 'Safety boot 9'],
    ['P-25', 'Paint 25 L'],
    ['P-2', 'Paint 2.5 L'],
    ['G-1', 'Gloves'],
    ['G-2', 'Gloves'],
    ['R', 'Rice'],
    ['R5', 'Rice 5 kg'],
    ['AA', 'Batteries'],
    ['AA4', 'Batteries (4)'],
  ].map(([sku, nameEn, nameFr]) => ({ sku, nameEn, nameFr })),
];

const fileAt = (path) => ({
  name: path.split('/').at(-1),
  folder: path.split('/').at(-2),
  size: 1,
});

/** For each path, the SKU that it matches, or a list of those that it may mean. */
function match(...paths) {
  const matcher = photoMatcher(paths.map(fileAt));
  CATALOG.forEach(matcher.consider);
  const skuOf = ({ sku }) => sku ?? 'the group';
  return matcher
    .matches()
    .map(({ product, candidates }) => (product ? skuOf(product) : candidates.map(skuOf)));
}

function assertMatches(expected) {
  const found = Object.keys(expected).map((path) => [path, ...match(path)]);
  assert.deepEqual(Object.fromEntries(found), expected);
}

describe('a photo’s file name', () => {
  it('leads to a SKU, however it is spelled or marked', () => {
    const names = [
      ...['BAN-1001.jpg', 'ban-1001 (2).JPG', 'ban1001.jpeg', 'BAN_1001.jpg.png', 'BAN 1001 .webp'],
      ...['BAN-1001_2.jpg', 'BAN-1001-03.jpg', 'BAN-1001b.jpg', 'BAN-1001_back.HEIC'],
      ...['BAN-1001 - Copy (3).jpg', 'Copie de BAN-1001.jpg', 'BAN-1001-removebg-preview.png'],
      ...[
        'BAN-1001 new stock.jpg',
        'hammer_BAN-1001.jpg',
        'BAN-1001/IMG_0020.jpg',
        'BAN-1001/20.jpg',
      ],
    ];
    assertMatches(Object.fromEntries(names.map((name) => [name, 'BAN-1001'])));
    assertMatches({
      '417.jpg': '00417',
      '417 bucket.jpg': '00417',
      '9300675024235_front.jpg': '9300675024235',
      'BAN-1002-2.jpg': 'BAN-1002-2',
      'BAN-1002 (2).jpg': 'BAN-1002',
    });
  });

  it('leads to a name in either language, without what a file name cannot hold', () => {
    assertMatches({
      'claw-hammer-20oz.jpg': 'BAN-1001',
      'Claw%20hammer%2020%20oz.jpg': 'BAN-1001',
      [`${'Scie égoïne'.normalize('NFD')} 2.jpg`]: 'BAN-1002',
      'builders_bucket.png': '00417',
      'salt and pepper.jpg': '9300675024235',
      'Anchor bolt M12x100.jpg': '20',
      'tap 1-2.jpg': '2027',
      'paint 2,5L.jpg': 'P-2',
      'paint25l.jpg': 'P-25',
      'Batteries (4).jpg': 'AA4',
      'Batteries (2).jpg': 'AA',
      'safety-boot.jpg': 'the group',
      'safety-boot-9.jpg': 'BOOT-9',
    });
  });

  it('gives only candidates where it is in doubt', () => {
    assertMatches({
      'Gloves.jpg': ['G-1', 'G-2'],
      'BAN-1002_2.jpg': ['BAN-1002-2', 'BAN-1002'],
      'Rice 5.jpg': ['R', 'R5'],
      'claw hammer.jpg': ['BAN-1001'],
      'BAN-1001-XL.jpg': ['BAN-1001'],
      'BAN-1001-250.jpg': ['BAN-1001'],
      'BAN-1001 BAN-1002.jpg': ['BAN-1001', 'BAN-1002'],
      'Rice/cooker.jpg': ['R'],
    });
    const department = Array.from({ length: 9 }, (_, at) => `Rice/IMG_${at}.jpg`);
    assert.deepEqual(match(...department)[0], ['R']);
  });

  it('leads nowhere by a number that is there by chance', () => {
    const names = [
      'IMG_2027.jpg',
      'DSC00417.JPG',
      'Rope 20 m.jpg',
      '2027/IMG_1.jpg',
      'BAN-10011.jpg',
      '.jpg',
    ];
    assertMatches(Object.fromEntries(names.map((name) => [name, []])));
    assert.deepEqual(['._R.jpg', 'R.pdf', 'R.JPG'].map(isPhotoName), [false, false, true]);
  });
});

describe('a batch of photos', () => {
  it('has each file once, and a product’s main photo first', () => {
    const inOrder = [
      'A-10.jpg',
      'a-10 (2).jpg',
      'A-10 (10).jpg',
      'Saw_front.jpg',
      'Saw_back.jpg',
      'Z-1_front.jpg',
      'Z-1_back.jpg',
    ];
    const photos = newPhotos([], [...inOrder.toReversed(), 'A-10.jpg'].map(fileAt));
    assert.deepEqual(
      photos.map(({ file }) => file.name),
      inOrder,
    );
    assert.deepEqual(newPhotos(photos, [fileAt('A-10.jpg')]), []);
  });

  it('sends one product’s photos in turn, as far as it has room', () => {
    const [saw, axe] = [6, 0].map((count, id) => ({ id, imageUrls: Array(count).fill('') }));
    const photos = [saw, saw, saw, axe, null].map((product, id) => ({
      id,
      product,
      isSending: id === 0,
    }));
    assert.equal(nextToSend(photos).id, 3);

    const later = withAdded(photos, photos[0], { ...saw, imageUrls: Array(7).fill('') });
    const { added, ready, noRoom, unplaced } = byStanding(later);
    const ids = [added, ready, noRoom, unplaced].map((some) => some.map(({ id }) => id));
    assert.deepEqual(ids, [[0], [1, 3], [2], [4]]);
  });
});
