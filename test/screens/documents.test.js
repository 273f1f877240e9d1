import { quotationDocument } from '@lukluk/domain/documents/endpoints';
import * as quotes from '@lukluk/domain/quotes/endpoints';
import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { createMemoryApi } from '../memoryApi';
import { renderApp } from './support/renderApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF = { type: 'application/pdf', bytes: Uint8Array.from([37, 80, 68, 70]) };

const button = (name) => screen.findByRole('button', { name });

it("hands a quotation's link and its PDF to the phone", async () => {
  const api = createMemoryApi();
  const asked = [{ productId: '1', qty: 2, unitPriceVt: 1000 }];
  const { id, lines } = await api.call(quotes.sendRequest, {
    body: { businessId: '1', deliveryMethod: 'collection', lines: asked },
  });
  await api.call(quotes.sendQuotation, {
    params: { requestId: id },
    body: { lines: [{ id: lines[0].id }], validUntil: '2099-01-01' },
  });
  api.handle(quotationDocument.getLink, () => ({ path: null }));
  api.handle(quotationDocument.makeLink, () => ({ path: '/shared/abc' }));
  api.handle(quotationDocument.getPdf, ({ query }) => ({
    ...PDF,
    name: `${query.language}-${query.as}.pdf`,
  }));
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  const { user } = await renderApp(`/quotes/${id}`, { api, signedIn: true });
  for (const name of ['Save or share', 'Make a link', 'Share', 'In French']) {
    await user.press(await button(name));
  }
  expect(JSON.stringify(share.mock.lastCall)).toContain('https://lukluk.test/shared/abc');
  const [uri, options] = shareAsync.mock.lastCall;
  expect(options).toEqual({ mimeType: 'application/pdf', dialogTitle: 'fr-file.pdf' });
  expect([...(await new File(uri).bytes())]).toEqual([...PDF.bytes]);
});
