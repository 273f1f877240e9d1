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
      title: 'Rice and tinned fish: 15% off the pantry',
      titleFr: 'Riz et conserves : −15 % sur l’épicerie',
      description: 'Stock up for the month.',
      descriptionFr: 'Faites vos réserves pour le mois.',
      picture: 'canned-food',
      days: [-2, 5],
      percentOff: 15,
      category: 'Pantry',
    },
  ],
};
