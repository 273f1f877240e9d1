export const DEMO_PASSWORD = 'lukluk-demo';

export const DEMO_PEOPLE = {
  shopper: {
    email: 'shopper@lukluk.test',
    name: 'Mere Kalo',
    phone: '+6785550101',
    does: 'has four quotations to compare',
  },
  owner: {
    email: 'owner@lukluk.test',
    name: 'Sam Tari',
    phone: '+6785550102',
    does: 'owns Banyan Hardware, Lagoon Grocer and the large Pandanus Trade Centre',
  },
  manager: {
    email: 'manager@lukluk.test',
    name: 'Leitare Naru',
    phone: '+6785550103',
    does: 'manages Banyan Hardware',
  },
  staff: {
    email: 'staff@lukluk.test',
    name: 'Jo Malas',
    phone: '+6785550104',
    does: 'works at Banyan Hardware',
  },
  trader: {
    email: 'trader@lukluk.test',
    name: 'Céline Boe',
    phone: '+6785550105',
    does: 'owns the other shops',
  },
  operator: {
    email: 'operator@lukluk.test',
    name: 'Anna Vira',
    phone: '+6785550109',
    does: 'moderates the marketplace',
  },
};
