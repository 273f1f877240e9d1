// Shops, categories and products as shoppers get them.
import { z } from 'zod/v3';
import { DELIVERY_METHODS } from '../businesses/delivery.js';

const optionalText = z.string().nullable();

export const namesShape = z.object({ nameEn: optionalText, nameFr: optionalText });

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
  verified: z.boolean().default(false),
  tagline: z.string(),
  town: z.string(),
  address: z.string(),
  phone: z.string(),
  whatsapp: z.string(),
  facebook: z.string(),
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
  // How soon it usually answers a request. Null until there are enough replies to tell.
  replyMinutes: z.number().nullable().default(null),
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

/** The count includes its subcategories. `tileImageUrl` is its owner's picture, or a product's. */
export const countedCategoryShape = categoryShape.extend({
  productCount: z.number(),
  tileImageUrl: optionalText,
});

/** A multi-buy: `qty` for `priceVt`. */
export const bundleShape = z.object({ qty: z.number(), priceVt: z.number() });

/** What a card says of a group's listed variants. An option's `count` is that of its values. */
const groupShape = namesShape.extend({
  id: z.string(),
  options: z.array(z.object({ name: z.string(), count: z.number() })),
  variantCount: z.number(),
  inStock: z.boolean(),
  pricesVary: z.boolean(),
  imageUrl: optionalText,
});

/**
 * Screens price a product with `priceAt`, which follows the clock. A null price is on request, and
 * a null stock is not counted.
 */
export const productShape = z.object({
  id: z.string(),
  businessId: z.string(),
  categoryId: optionalText,
  nameEn: optionalText,
  nameFr: optionalText,
  sku: optionalText,
  stock: z.number().nullable(),
  unit: optionalText,
  featured: z.boolean(),
  imageUrls: z.array(z.string()),
  group: groupShape.nullable(),
  optionValues: z.array(z.string()).nullable(),
  priceVt: z.number().nullable(),
  dealPriceVt: z.number().nullable(),
  payableVt: z.number().nullable(),
  deals: z.array(
    z.object({
      id: z.string(),
      percentOff: z.number().nullable(),
      setPriceVt: z.number().nullable(),
      bundle: bundleShape.nullable().default(null),
      whileStocksLast: z.boolean().default(false),
      hasDiscount: z.boolean().default(false),
      endsAt: z.string(),
    }),
  ),
  shop: shopSummaryShape,
});

/**
 * An item that `standsForGroup` is the cheapest variant that passes the list's filters.
 * `variantOnDeal` is another, whose deal the group's card must not hide.
 */
export const listItemShape = productShape.extend({
  standsForGroup: z.boolean().optional(),
  variantOnDeal: productShape.pick({ id: true, priceVt: true, deals: true }).optional(),
});

export const groupDetailShape = namesShape.extend({
  id: z.string(),
  options: z.array(
    z.object({ name: z.string(), values: z.array(namesShape.extend({ value: z.string() })) }),
  ),
  variants: z.array(productShape),
});

export const productDetailShape = productShape.extend({
  descEn: optionalText,
  descFr: optionalText,
});
