import { eventually } from '../../support/eventually.js';
import {
  addCategory,
  addDeal,
  addMember,
  addProduct,
  createShop,
  createUser,
} from '../../support/factories.js';
import { createRoofShops } from '../../support/roofRepair.js';
import { fileForm, plainPicture } from '../../support/uploads.js';

const PASSWORD = 'kava at sunset';

async function stockGrocer(shop, imageUrl) {
  const food = await addCategory(shop, { nameEn: 'Food', nameFr: 'Épicerie' });
  const drinks = await addCategory(shop, { nameEn: 'Drinks', parentId: food.id });
  const seasonal = await addCategory(shop, { nameEn: 'Seasonal', visible: false });
  const gifts = await addCategory(shop, { nameEn: 'Gifts', parentId: seasonal.id });
  const products = [];
  for (const fields of [
    {
      nameEn: 'Rice 25 kg',
      nameFr: 'Riz 25 kg',
      descEn: 'Long grain.\nKeep it dry; it\'s "best before" 2028.',
      descFr: 'Grain long. À garder au sec.',
      sku: '0042',
      priceVt: 4200,
      categoryId: food.id,
      imageUrls: [imageUrl],
    },
    { nameEn: null, nameFr: 'Thé vert 绿茶', sku: 'thé-1', priceVt: 355, categoryId: drinks.id },
    { nameEn: 'Bucket', priceVt: 650 },
    { nameEn: 'Sugar 1 kg', priceVt: 210, stock: 0, categoryId: food.id },
    { nameEn: 'Paper bag', priceVt: 0 },
    { nameEn: 'Lantern', priceVt: 1900, visible: false },
    { nameEn: 'Gift basket', priceVt: 3500, categoryId: gifts.id },
  ]) {
    products.push(await addProduct(shop, fields));
  }
  return products;
}

async function planDeals(shop, [rice, tea, bucket], imageUrl) {
  const days = (first, last) => ({
    startsAt: `2027-01-${first}T00:00:00+11:00`,
    endsAt: `2027-01-${last}T00:00:00+11:00`,
  });
  for (const fields of [
    { title: 'New year', percentOff: 15, productIds: [rice.id], ...days('01', '06') },
    {
      title: 'Cyclone season',
      titleFr: 'Saison des cyclones',
      description: 'Be ready before the wind.',
      descriptionFr: 'Soyez prêts avant le vent.',
      imageUrl,
      percentOff: 20,
      productIds: [bucket.id],
      ...days('01', '20'),
    },
    { title: 'Tea time', prices: { [tea.id]: 299 }, ...days('03', '15') },
    { title: 'Just landed', productIds: [rice.id, tea.id], ...days('07', '14') },
    { title: 'Back to school', percentOff: 10, productIds: [rice.id], ...days('25', '31') },
  ]) {
    await addDeal(shop, fields);
  }
}

async function translateCatalog({ id, owner }) {
  const job = await owner.post('/translation-jobs', { businessId: id, direction: 'en-fr' });
  await eventually(async () => (await owner.get(`/translation-jobs/${job.id}`)).status === 'done');
}

async function openGrocer(server, owner) {
  const shop = await createShop(server, {
    owner,
    name: 'Épicerie d’Érakor',
    tagline: 'Fresh every day',
    town: 'Port Vila',
    address: 'Erakor Road',
    phone: '22333',
    themeColor: '#8a2b52',
    accentColor: '#ffc83d',
    layout: 'list',
    bilingual: true,
    vatRate: 12.5,
    hours: [
      { weekday: 0, closed: true },
      { weekday: 1, opens: '07:30', closes: '11:30' },
      { weekday: 1, opens: '13:30', closes: '17:00' },
      { weekday: 6, opens: '18:00', closes: '02:00' },
    ],
    deliveryOptions: [
      { method: 'collection', enabled: true },
      { method: 'subcontractor', enabled: true, feeVt: 500, note: 'By bus, before noon' },
    ],
  });
  const { url } = await owner.post('/media', fileForm(await plainPicture('teal').png().toBuffer()));
  await owner.patch(shop.path, { logoUrl: url, coverUrl: url });
  const products = await stockGrocer(shop, url);
  await planDeals(shop, products, url);
  await translateCatalog(shop);
  return { ...shop, products };
}

/** Four hardware shops, in each VAT mode, and a grocer whose owner, Mere, also shops. */
export async function openShops(server) {
  const [tamtam, reef, banyan, coral] = await createRoofShops(server, {
    'Reef Supplies': ['ROOF SHEETS 300CM', 'Vis de toiture', 'Pine timber 50 x 100mm'],
  });
  const mere = await createUser(server, { email: 'mere@example.com', phoneConfirmed: true });
  await mere.put('/me/password', { password: PASSWORD });
  const grocer = await openGrocer(server, mere);

  const manager = await addMember(server, grocer, 'manager');
  const staff = await addMember(server, grocer, 'staff');
  const { membership } = await addMember(server, grocer, 'staff');
  await mere.patch(`${grocer.path}/members/${membership.id}`, { enabled: false });
  const noel = await createUser(server, {
    email: 'noel@example.com',
    name: 'Noël Bulé',
    phone: '+6787712345',
    language: 'fr',
  });
  await mere.post(`${grocer.path}/members`, { inviteEmail: noel.user.email, role: 'manager' });

  return {
    shops: { tamtam, reef, banyan, coral, grocer },
    people: {
      mere: { ...mere, password: PASSWORD },
      noel,
      manager,
      staff,
      tamtam: tamtam.owner,
      reef: reef.owner,
      banyan: banyan.owner,
      coral: coral.owner,
    },
  };
}
