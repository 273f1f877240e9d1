import { offer, saturday, weekdays } from './common.js';

export const tamtamTraders = {
  owner: 'trader',
  logo: 'long-drum',
  business: {
    name: 'Tamtam Traders',
    tagline: 'Building supplies',
    town: 'Luganville',
    address: 'Boulevard Higginson',
    phone: '+6785550130',
    themeColor: '#b3261e',
    layout: 'list',
    hours: [
      ...weekdays('07:30', '11:30'),
      ...weekdays('13:30', '17:30'),
      ...saturday('08:00', '11:30'),
    ],
  },
  delivery: [
    offer('collection', 0, ''),
    offer('business_delivery', 4000, 'Santo, and Port Vila by the weekly ship.'),
  ],
  deals: [
    {
      title: '10% off cement and steel',
      description: 'While stock lasts.',
      days: [-5, 1],
      percentOff: 10,
      category: 'Concrete',
    },
  ],
};
