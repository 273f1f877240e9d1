import { everyDay, offer } from './common.js';

export const lagoonGrocer = {
  owner: 'owner',
  logo: 'coconut',
  cover: ['pineapple', 'banana', 'coconut', 'fish', 'leafy-green'],
  business: {
    name: 'Lagoon Grocer',
    tagline: 'Food and household',
    town: 'Port Vila',
    address: 'Erakor Road, Nambatri',
    phone: '+6785550120',
    themeColor: '#1f7a3a',
    accentColor: '#f59e0b',
    bilingual: true,
    vatRegistered: true,
    pricesIncludeVat: true,
    hours: everyDay('06:00', '20:00'),
  },
  delivery: [
    offer('collection', 0, ''),
    offer('business_delivery', 500, 'Same day, within Port Vila.'),
  ],
  deals: [
    {
      title: 'This week’s specials',
      titleFr: 'Les promos de la semaine',
      description: 'Stock up on rice, tinned fish and soap.',
      descriptionFr: 'Faites vos réserves de riz, de conserves et de savon.',
      picture: 'canned-food',
      days: [-2, 5],
      repeat: { every: 'week', times: 4 },
      specials: {
        'Long grain rice 10 kg': { priceVt: 1650 },
        'Plain flour 2 kg': { priceVt: 350 },
        'Tuna in oil 185 g': { qty: 3, priceVt: 500 },
        'Eggs, tray of 12': { priceVt: 520 },
        'Santo beef rump 1 kg': { priceVt: 1490, whileStocksLast: true },
        Baguette: { qty: 2, priceVt: 150 },
        'Tanna coffee, ground 250 g': { priceVt: 790 },
        'Full cream milk 1 L': { qty: 4, priceVt: 1000 },
        'Laundry soap bar 800 g': { priceVt: 190 },
      },
    },
  ],
};
