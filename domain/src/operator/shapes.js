// Shops, products and users as the operator gets them.
import { z } from 'zod/v3';
import { namesShape, shopShape } from '../catalog/shapes.js';
import { REPORT_REASONS } from './inputs.js';

const optionalText = z.string().nullable();

const personShape = z.object({
  id: z.string(),
  name: z.string(),
  email: optionalText,
  phone: z.string(),
  suspended: z.boolean(),
});

const shopNameShape = shopShape.pick({ id: true, name: true });

export const moderatedUserShape = personShape.extend({
  phoneConfirmed: z.boolean(),
  createdAt: z.string(),
  shops: z.array(shopNameShape),
});

export const moderatedShopShape = shopShape
  .pick({
    id: true,
    slug: true,
    name: true,
    town: true,
    phone: true,
    logoUrl: true,
    themeColor: true,
    verified: true,
  })
  .extend({
    suspended: z.boolean(),
    resembles: optionalText,
    deletedAt: optionalText,
    deletedBy: personShape.nullable(),
    createdAt: z.string(),
    owners: z.array(personShape),
  });

/** `pictureUrls` leaves out those of products. `namesakes` are the shops whose names look like its. */
export const shopFileShape = moderatedShopShape.extend({
  pictureUrls: z.array(z.string()),
  namesakes: z.array(moderatedShopShape),
  counts: z.object({ products: z.number(), openRequests: z.number(), openReports: z.number() }),
});

export const moderatedProductShape = namesShape.extend({
  id: z.string(),
  imageUrls: z.array(z.string()),
  hidden: z.boolean(),
  listed: z.boolean(),
});

/** `productName` is the name as it was reported. `product` is null once that has been deleted. */
export const reportShape = z.object({
  id: z.string(),
  reason: z.enum(REPORT_REASONS),
  text: z.string(),
  createdAt: z.string(),
  reporter: personShape.nullable(),
  shop: moderatedShopShape,
  productName: optionalText,
  product: moderatedProductShape.nullable(),
});

export const actShape = z.object({
  id: z.string(),
  kind: z.string(),
  operatorEmail: z.string(),
  shopId: optionalText,
  shopName: optionalText,
  subject: z.string(),
  reason: z.string(),
  createdAt: z.string(),
});
