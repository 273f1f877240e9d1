import { importProducts } from '@lukluk/domain/imports/endpoints';
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { loseNextReply } from './support/lostReply';
import { renderApp } from './support/renderApp';

jest.mock('expo-document-picker');

const button = (name) => screen.findByRole('button', { name });

const NONE = { count: 0, names: [] };
const columns = [
  { heading: 'Item', example: 'Shirt', field: 'nameEn' },
  { heading: 'Price', example: '899.5', field: 'priceVt' },
  { heading: 'Cost', example: '500', field: null, reason: 'cost' },
];

function reportOn({ query: { dryRun, encoding = 'macroman' } }) {
  const name = encoding === 'macroman' ? 'Menís shirt' : 'Men’s shirt';
  return {
    changeId: dryRun ? null : '1',
    encoding,
    encodingExample: name,
    sheets: [{ number: 1, name: '', rowCount: 1, leftOut: null, columns }],
    columns,
    usesEarlierChoices: false,
    needsColumns: false,
    ...{ created: 1, updated: 0, unchanged: 0, refused: 0, warned: 0, keptEdits: 0 },
    ...{ newCategories: 0, newGroups: 0, createdWithoutStock: 1 },
    ...{ roundedPrices: 1, pricesOnRequest: 0, largePriceChanges: 0 },
    ...{ errors: [], warnings: [], skipped: [], firstUpdated: [], firstKept: [] },
    firstCreated: [{ row: 2, name, sku: null, priceVt: 900 }],
    shoppers: { added: { count: 1, names: [name] }, shown: NONE, hidden: NONE },
    missing: NONE,
  };
}

test('a price list is previewed, read in another encoding and imported that way', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///a', name: 'a.csv', size: 20 }] });
  const { user, api } = await renderApp('/business/1/import', { signedIn: true });
  const imports = jest.fn(reportOn);
  api.handle(importProducts, imports);

  await user.press(await button('Choose a file'));
  expect(await screen.findByText('One price is rounded to whole Vatu.')).toBeOnTheScreen();
  expect(screen.getByText('Not imported: Cost')).toBeOnTheScreen();

  loseNextReply(api, importProducts);
  await user.press(await button(/Accents and letters/));
  await user.press(await screen.findByRole('radio', { name: /Windows, Western/ }));
  await user.press(await button('Try again'));
  expect(await screen.findByText(/If “Men’s shirt” looks wrong/)).toBeOnTheScreen();

  await user.press(await button('Import 1 product'));
  expect(await screen.findByText('1 product imported')).toBeOnTheScreen();
  expect(await button(/^Undo/)).toBeOnTheScreen();
  expect(imports.mock.lastCall[0].query).toMatchObject({ dryRun: false, encoding: 'windows-1252' });
});
