import { unavailable } from '@lukluk/domain/api/problem';
import { listShopProducts } from '@lukluk/domain/catalog/endpoints';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { categoryIcon } from '../../app/src/components/catalog/categories/categoryIcon';
import { createMemoryApi } from '../memoryApi';
import { onePage } from '../memoryApi/replies';
import { renderApp, setOnline } from './support/renderApp';

const link = (name) => screen.findByRole('link', { name });
const button = (name) => screen.findByRole('button', { name });

it('goes from Home to a shop, and adds a product from its catalog', async () => {
  const { user } = await renderApp('/');
  await user.press(await link(/Banyan Hardware/));
  await user.press(await button('Add Claw hammer to the cart'));

  expect(await button('Add Claw hammer to the cart, 1 there already')).toBeOnTheScreen();
  expect(await button('Add Ladder to the cart')).toBeDisabled();
});

it("opens a link to a category, and names its products in the shop's other language", async () => {
  const { user } = await renderApp('/shops/banyan-hardware?category=1');
  await link(/Claw hammer/);
  expect(screen.queryByText('Ladder')).toBeNull();

  await user.press(screen.getByRole('radio', { name: 'FR' }));
  expect(await link(/Marteau/)).toBeOnTheScreen();
});

it('offers to try again when a catalog fails to load', async () => {
  const api = createMemoryApi();
  api.handle(listShopProducts, () => Promise.reject(unavailable()));
  const { user } = await renderApp('/shops/banyan-hardware', { api });
  const retry = await button('Try again');

  api.handle(listShopProducts, () => onePage(api.data.products));
  await user.press(retry);
  expect(await link(/Claw hammer/)).toBeOnTheScreen();
});

it('searches, and clears the filters that hide every match', async () => {
  const { user } = await renderApp('/search?inStock=true');
  await user.type(await screen.findByRole('searchbox'), 'ladder', { submitEditing: true });
  await screen.findByText('No products match');

  await user.press(await button('Clear filters'));
  expect(await link(/Ladder/)).toHaveTextContent(/Banyan Hardware.*Out of stock/);
});

it("swipes through a product's photos, and adds a quantity to the cart", async () => {
  const api = createMemoryApi();
  api.data.products[0].imageUrls = ['/media/a/full.webp', '/media/b/full.webp'];
  const { user } = await renderApp('/products/1', { api });

  fireEvent(await button(/Photo 1 of 2/), 'pageSelected', { nativeEvent: { position: 1 } });
  expect(screen.getByText('2 / 2')).toBeOnTheScreen();

  await user.press(await button('One more: Quantity'));
  await user.press(await button('Add to cart'));
  expect(await link(/2 in your cart/)).toBeOnTheScreen();
});

it('opens a group from its one card, and adds the size that was picked', async () => {
  const api = createMemoryApi();
  const group = {
    id: '90',
    nameEn: 'Gloves',
    nameFr: null,
    options: [{ name: 'Size', count: 3 }],
    variantCount: 3,
    inStock: true,
    pricesVary: true,
    imageUrl: null,
  };
  const gloves = ['S', 'M', 'L'].map((size, at) => ({
    ...api.data.products[0],
    id: `9${at + 1}`,
    nameEn: `Gloves ${size}`,
    priceVt: 200 * (at + 1),
    stock: size === 'M' ? 0 : 9,
    group,
    optionValues: [size],
  }));
  api.data.products.push(...gloves);
  const { user } = await renderApp('/shops/banyan-hardware', { api });
  expect(await link(/Gloves/)).toHaveTextContent(/3 sizesfrom 230\sVT/);

  await user.press(await link(/Gloves/));
  expect(await button('M · Out of stock')).toBeOnTheScreen();
  await user.press(await button('L'));
  await user.press(await button('Add to cart'));
  await user.press(await link(/1 in your cart/));
  expect(await link(/Gloves L/)).toHaveTextContent(/690\sVT/);
});

it("opens a shop's WhatsApp from its header", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const api = createMemoryApi();
  api.data.shops[0].whatsapp = '+6785550111';
  const { user } = await renderApp('/shops/banyan-hardware', { api });
  await user.press(await link('WhatsApp'));
  expect(openURL).toHaveBeenCalledWith('https://wa.me/6785550111');
});

it.each([
  [['GARDEN TOOLS'], 'leaf-outline'],
  [['Électricité'], 'flash-outline'],
  [['Plumbing', 'Fittings'], 'water-outline'],
  [['Carpets'], 'cube-outline'],
])('pictures the category %j with %s', (names, icon) => {
  expect(categoryIcon(names.map((nameEn) => ({ nameEn, nameFr: null })))).toBe(icon);
});

it('lists what was viewed, offline too, until it is cleared', async () => {
  const { user } = await renderApp('/products/3');
  await screen.findByRole('heading', { name: 'Anchor rope' });
  await setOnline(false);
  await user.press(await link('Shops'));
  await user.press(await link('Recently viewed'));
  expect(await link(/Anchor rope/)).toBeOnTheScreen();

  await user.press(await button('Clear'));
  await user.press(await button('Clear the list'));
  expect(await screen.findByText('Nothing viewed yet')).toBeOnTheScreen();
});
