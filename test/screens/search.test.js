import { listElsewhere } from '@lukluk/domain/matching/endpoints';
import { searchProducts } from '@lukluk/domain/search/endpoints';
import { screen } from '@testing-library/react-native';
import { createMemoryApi } from '../memoryApi';
import { onePage } from '../memoryApi/replies';
import { followLink, renderApp } from './support/renderApp';

const link = (name) => screen.findByRole('link', { name });
const heading = (name) => screen.findByRole('heading', { name });

it('shows a corrected word, and close matches under their own heading', async () => {
  const api = createMemoryApi();
  const [hammer, ladder] = api.data.products;
  api.handle(searchProducts, () => ({
    ...onePage([hammer, { ...ladder, match: 'near' }]),
    corrections: [{ typed: 'hamer', meant: 'hammer' }],
  }));
  await renderApp('/search?q=hamer', { api });

  await heading('Close matches');
  const texts = screen.getAllByText(/hammer|Close matches|Ladder/);
  expect(texts.map(({ props }) => props.children)).toEqual([
    'Showing “hammer” for “hamer”',
    'Claw hammer',
    'Close matches',
    'Ladder',
  ]);
});

it('shows a product at other shops, with what differs, to a shopper who came from Home', async () => {
  const api = createMemoryApi();
  api.data.products[1].nameEn = 'Anchor rope 100 m';
  api.data.products[2].nameEn = 'Anchor rope 20 m';
  const { user } = await renderApp('/', { api });
  await user.press(await link(/Reef Supplies/));
  await user.press(await link(/Anchor rope 20 m/));

  await heading('At other shops');
  expect(screen.getByText('Reef Supplies asks 115 VT per metre.')).toBeOnTheScreen();
  expect(await link(/Anchor rope 100 m/)).toHaveTextContent(
    /Banyan Hardware.*100 m instead of 20 m.*13 800 VT.*138 VT per metre/,
  );
});

it("looks for no other shop when a shop's link arrives in the open app", async () => {
  const api = createMemoryApi();
  const askedAbout = [];
  api.handle(listElsewhere, ({ params }) => {
    askedAbout.push(params.productId);
    return onePage([]);
  });
  const { user } = await renderApp('/search?q=hammer', { api });
  await user.press(await link(/Claw hammer/));
  await screen.findByRole('button', { name: /Add to cart/ });

  await followLink(api, '/products/2');
  await heading('More from Banyan Hardware');
  expect(askedAbout).toEqual(['1']);
});
