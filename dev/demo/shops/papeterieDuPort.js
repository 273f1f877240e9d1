import { offer, weekdays } from './common.js';

export const papeterieDuPort = {
  owner: 'trader',
  logo: 'books',
  business: {
    name: 'Papeterie du Port',
    tagline: 'École et bureau',
    town: 'Port Vila',
    address: 'Rue de Paris',
    phone: '+6785550160',
    themeColor: '#6d3fc0',
    bilingual: true,
    vatRegistered: true,
    pricesIncludeVat: true,
    hours: [...weekdays('08:00', '11:30'), ...weekdays('13:30', '17:00')],
  },
  delivery: [offer('collection', 0, ''), offer('subcontractor', 800, 'Par coursier, en ville.')],
  deals: [
    {
      title: 'Back to school: 25% off',
      titleFr: 'Rentrée des classes : −25 %',
      picture: 'backpack',
      days: [-1, 20],
      percentOff: 25,
      category: 'School',
    },
  ],
};
