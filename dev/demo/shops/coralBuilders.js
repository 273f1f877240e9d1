import { offer } from './common.js';

// A shop as it looks on its first day: no logo, photos or hours.
export const coralBuilders = {
  owner: 'trader',
  business: {
    name: 'Coral Builders',
    tagline: 'Blocks, roofing, tanks',
    town: 'Port Vila',
    address: 'Tagabe Road',
    phone: '+6785550150',
    themeColor: '#facc15',
    vatRegistered: true,
    pricesIncludeVat: true,
  },
  delivery: [
    offer('collection', 0, ''),
    offer('subcontractor', 5000, 'Crane truck, within two days.'),
  ],
};
