import { quotationDocument } from '@lukluk/domain/documents/endpoints';
import * as quotes from '@lukluk/domain/quotes/endpoints';
import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { saveFile } from '../../app/src/platform/saveFile';
import { createMemoryApi } from '../memoryApi';
import { renderApp } from './support/renderApp';

jest.mock('../../app/src/platform/saveFile', () => ({ saveFile: jest.fn() }));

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
  api.handle(quotationDocument.getPdf, ({ query }) => ({ name: `${query.language}-${query.as}` }));
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  const { user } = await renderApp(`/quotes/${id}`, { api, signedIn: true });
  for (const name of ['Save or share', 'Make a link', 'Share', 'In French']) {
    await user.press(await button(name));
  }
  expect(JSON.stringify(share.mock.lastCall)).toContain('https://lukluk.test/shared/abc');
  expect(saveFile).toHaveBeenCalledWith({ name: 'fr-file' });
});
