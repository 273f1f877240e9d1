import { formatPhone } from '@lukluk/domain/accounts/contact';

/** What a new shop is asked for, as the fields hold it. */
export const detailsOf = (business) => ({
  name: business.name,
  town: business.town,
  address: business.address,
  phone: formatPhone(business.phone),
  vatRegistered: business.vatRegistered,
  vatRate: String(business.vatRate),
  pricesIncludeVat: business.pricesIncludeVat,
});

export const settingsOf = (business) => ({
  logoUrl: business.logoUrl,
  ...detailsOf(business),
  whatsapp: formatPhone(business.whatsapp),
  facebook: business.facebook,
  hours: business.hours,
  timezone: business.timezone,
  themeColor: business.themeColor,
  bilingual: business.bilingual,
  taxNumber: business.taxNumber,
  paymentDetails: business.paymentDetails,
  terms: business.terms,
});
