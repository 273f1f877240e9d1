import { offer, weekdays } from './common.js';

export const reefSupplies = {
  owner: 'trader',
  logo: 'anchor',
  cover: ['sailboat', 'tropical-fish', 'ring-buoy', 'coral'],
  business: {
    name: 'Reef Supplies',
    tagline: 'Marine and timber',
    town: 'Luganville',
    address: 'Main Wharf Road',
    phone: '+6785550140',
    themeColor: '#0e7490',
    vatRegistered: true,
    pricesIncludeVat: false,
    hours: weekdays('08:00', '16:30'),
  },
  delivery: [
    offer('collection', 0, ''),
    offer('business_delivery', 2000, 'To your door or your boat.'),
  ],
};
