import { everyDay, offer } from './common.js';

export const yasurOutfitters = {
  owner: 'trader',
  logo: 'volcano',
  business: {
    name: 'Yasur Outfitters',
    tagline: 'Clothes, boots, camping',
    town: 'Lenakel',
    address: 'Opposite the market house',
    phone: '+6785550170',
    themeColor: '#1c1917',
    accentColor: '#f97316',
    hours: everyDay('09:00', '18:00'),
  },
  delivery: [offer('collection', 0, '')],
};
