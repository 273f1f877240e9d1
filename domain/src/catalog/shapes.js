// Shops, categories and products as shoppers get them.
import { z } from 'zod/v3';
import { DELIVERY_METHODS } from '../businesses/delivery.js';

const optionalText = z.string().nullable();

const vatSetupShape = z.object({
  vatRegistered: z.boolean(),
  vatRate: z.number(),
  pricesIncludeVat: z.boolean(),
});

/** As much of a shop as it takes to price and draw one of its products. */
export const shopSummaryShape = vatSetupShape.extend({
  id: z.string(),
  slug: z.string(),
  name: z.string(),
  themeColor: z.string(),
});

export const deliveryOptionShape = z.object({
  method: z.enum(DELIVERY_METHODS),
  enabled: z.boolean(),
  feeVt: z.number(),
  note: z.string(),
});

export const shopShape = shopSummaryShape.extend({
  tagline: z.string(),
  town: z.string(),
  address: z.string(),
  phone: z.string(),
  logoUrl: optionalText,
  coverUrl: optionalText,
  accentColor: optionalText,
  layout: z.enum(['grid', 'list']),
  bilingual: z.boolean(),
  timezone: z.string(),
  hours: z.array(
    z.object({ weekday: z.number(), opens: z.string(), closes: z.string(), closed: z.boolean() }),
  ),
  deliveryOptions: z.array(deliveryOptionShape),
});

export const listedShopShape = shopShape.extend({ activeDeals: z.number() });

export const categoryShape = z.object({
  id: z.string(),
  businessId: z.string(),
  parentId: optionalText,
  nameEn: optionalText,
  nameFr: optionalText,
  sortOrder: z.number(),
});

/** `productCount` includes the products of its subcategories. */
export const countedCategoryShape = categoryShape.extend({ productCount: z.number() });

/** A product in a list. Screens price it with `priceAt`, which follows the clock. */
export const productShape = z.object({
  id: z.string(),
  businessId: z.string(),
  categoryId: optionalText,
  nameEn: optionalText,
  nameFr: optionalText,
  sku: optionalText,
  stock: z.number(),
  imageUrls: z.array(z.string()),
  priceVt: z.number(),
  dealPriceVt: z.number().nullable(),
  payableVt: z.number(),
  deals: z.array(
    z.object({
      id: z.string(),
      percentOff: z.number().nullable(),
      setPriceVt: z.number().nullable(),
      endsAt: z.string(),
    }),
  ),
  shop: shopSummaryShape,
});

export const productDetailShape = productShape.extend({
  descEn: optionalText,
  descFr: optionalText,
});
