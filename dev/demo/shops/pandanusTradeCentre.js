import { offer, saturday, weekdays } from './common.js';

export const pandanusTradeCentre = {
  logo: 'palm-tree',
  business: {
    name: 'Pandanus Trade Centre',
    tagline: 'Everything for the build',
    town: 'Port Vila',
    address: 'Airport Road, Tagabe',
    phone: '+6785550180',
    whatsapp: '+6785550180',
    facebook: 'lukluk.demo.pandanus',
    themeColor: '#3b3a9e',
    vatRegistered: true,
    pricesIncludeVat: true,
    hours: [...weekdays('07:00', '17:00'), ...saturday('07:00', '13:00')],
  },
  delivery: [
    offer('collection', 0, 'Drive into the yard, and we load for you.'),
    offer('business_delivery', 3500, 'Crane truck, anywhere on Efate.'),
  ],
  picks: [
    'Safety boot, lace-up',
    'Hand saw 550 mm, fine cut',
    'LED torch, pocket',
    'Tool box, steel',
    'Pine H3 treated',
    'Padlock, brass',
    'Work gloves, leather',
  ],
  deals: [
    {
      title: 'Tradie week: 15% off hand tools',
      titleFr: 'Semaine des artisans : −15 % sur les outils à main',
      picture: 'hammer-and-wrench',
      days: [-2, 5],
      percentOff: 15,
      category: 'Tools > Hand tools',
    },
  ],
};
