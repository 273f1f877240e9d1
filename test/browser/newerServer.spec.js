// An installed app meets a server that was released after it.
import { httpHandlers } from '@lukluk/server/features/index';
import { zodToJsonSchema } from 'zod-to-json-schema';
import { FIRST_RELEASE } from '../releases/index.js';
import { addProduct, createShop, createUser } from '../support/factories.js';
import { expect, expectAccessible, test } from './fixtures.js';

/** The values of each enum in the API's replies, by the name of the field that holds it. */
function enumsByField({ services }) {
  const enums = new Map();
  function collect(field, schema) {
    const values = schema?.enum ?? schema?.items?.enum;
    if (values) enums.set(field, [...(enums.get(field) ?? []), ...values]);
    return schema;
  }
  for (const { endpoint } of httpHandlers(services).routes) {
    if (endpoint.reply)
      JSON.stringify(zodToJsonSchema(endpoint.reply, { $refStrategy: 'none' }), collect);
  }
  return enums;
}

test.describe('with a new value in every enum', () => {
  test.use({ serverOptions: { release: FIRST_RELEASE } });

  test('screens still draw, and show no raw key', async ({ server, pageFor }) => {
    const enums = enumsByField(server);
    const renew = (field, value) => {
      if (Array.isArray(value)) return value.map((item) => renew(field, item));
      // An owner stays one, or the shop's own screens would be closed to her.
      return value !== 'owner' && enums.get(field)?.includes(value) ? 'newer' : value;
    };
    const page = await pageFor(FIRST_RELEASE.people.mere);
    await page.route('**/api/**', async (route) => {
      const response = await route.fetch();
      const text = await response.text();
      await route.fulfill({ response, body: text && JSON.stringify(JSON.parse(text), renew) });
    });

    for (const [path, content] of Object.entries({
      '/': 'Tamtam Traders',
      '/deals/2': 'Bucket',
      '/quotes': 'Needs an app update',
      '/quotes/12': /Needs an app update.*196\s900\sVT/,
      '/comparisons/1': /Church roof.*Reef Supplies/,
      '/ask?requestId=16': 'Timber',
      '/business/5': 'Active listings',
      '/business/5/products': 'Rice 25 kg',
      '/business/5/quotes/5': /Needs an app update.*Anabrou/,
      '/business/5/delivery': 'Delivery',
      '/business/5/staff': 'Needs an app update',
      '/business/5/appearance': 'Tagline',
      '/business/5/translate': 'Needs an app update',
    })) {
      await page.goto(path);
      await expect(page.getByRole('main'), path).toContainText(content);
      await expect(page.getByRole('main'), path).not.toContainText(/unknown|newer|undefined/);
    }
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
});

test.describe('that needs a later app', () => {
  test.use({ serverOptions: { env: { MIN_APP_VERSION: '1.0.0' } } });

  test('the user is asked to update, and an unconfirmed request waits', async ({
    server,
    pageFor,
  }) => {
    const hammer = await addProduct(await createShop(server));
    const shopper = await createUser(server);
    const page = await pageFor(shopper);
    const press = (name) => page.getByRole('button', { name }).click();
    const onNextSending = (handle) => page.route('**/api/quote-requests', handle, { times: 1 });
    await page.goto(`/products/${hammer.id}`);
    await press(/^Add to cart/);
    await page.goto('/cart');
    await onNextSending((route) => route.fetch().then(() => route.abort()));
    await press('Request quote');
    await expect(page.getByText('We could not confirm that this was sent')).toBeVisible();

    await onNextSending((route) =>
      route.continue({ headers: { ...route.request().headers(), 'x-app-version': '0.9.0' } }),
    );
    await press('Send again');
    await expect(page.getByRole('alert')).toContainText('Time to update Lukluk');
    await expectAccessible(page);

    await press('Update Lukluk');
    const sending = page.waitForRequest('**/api/quote-requests');
    await press('Send again');
    expect((await sending).headers()['x-app-version']).toMatch(/^\d+\.\d+\.\d+$/);
    await expect(page.getByText('Request sent')).toBeVisible();
    expect((await shopper.get('/quote-requests')).items).toHaveLength(1);
  });
});
