import { z } from 'zod/v3';
import { typedPhone } from '../accounts/schemas.js';
import { shopShape } from '../catalog/shapes.js';
import { isTimezone } from '../time/shopTime.js';
import {
  amount,
  changesTo,
  fault,
  nameText,
  percentage,
  pictureUrl,
  requiredName,
  requiredText,
  text,
} from '../validation/fields.js';
import { DELIVERY_METHODS } from './delivery.js';
import { ROLES } from './roles.js';
import { weeklyHours } from './weeklyHours.js';

const hexColor = z
  .string()
  .trim()
  .refine(
    (color) => /^#?([0-9a-f]{3}){1,2}$/i.test(color),
    fault('bad_color', 'must be a colour such as #0b7570'),
  )
  .transform((color) => `#${color.replace('#', '').replace(/^(.)(.)(.)$/, '$1$1$2$2$3$3')}`);

/** A typed colour as it is stored, or undefined if it is not one. */
export const readColor = (typed) => hexColor.safeParse(typed).data;

export const businessFields = {
  name: requiredName(120),
  tagline: nameText(160),
  town: nameText(60),
  address: text(300),
  phone: typedPhone,
  whatsapp: text(500),
  facebook: text(500),
  logoUrl: pictureUrl.nullable(),
  coverUrl: pictureUrl.nullable(),
  themeColor: hexColor,
  accentColor: hexColor.nullable(),
  layout: shopShape.shape.layout,
  bilingual: z.boolean(),
  vatRegistered: z.boolean(),
  vatRate: percentage,
  pricesIncludeVat: z.boolean(),
  timezone: requiredText(60).refine(
    isTimezone,
    fault('bad_timezone', 'must be a time zone such as Pacific/Efate'),
  ),
  hours: weeklyHours,
  taxNumber: text(40),
  paymentDetails: text(1000),
  terms: text(4000),
};

export const vatSetup = z
  .object(businessFields)
  .pick({ vatRegistered: true, vatRate: true, pricesIncludeVat: true });

export const newBusiness = z.object(businessFields).partial().extend({ name: businessFields.name });

export const businessChanges = changesTo(businessFields);

const deliveryOption = z.object({
  method: z.enum(DELIVERY_METHODS),
  enabled: z.boolean().default(true),
  feeVt: amount.default(0),
  note: text(300).default(''),
});

export const deliveryChanges = changesTo({
  items: z
    .array(deliveryOption)
    .max(DELIVERY_METHODS.length)
    .refine(
      (items) => new Set(items.map(({ method }) => method)).size === items.length,
      fault('invalid', 'names a method twice'),
    ),
}).required({ items: true });

/** A shop as its members get it. `role` is the caller's. */
export const businessShape = shopShape.extend({
  role: z.enum(ROLES),
  ownerId: z.string(),
  suspended: z.boolean().default(false),
  suspensionReason: z.string().default(''),
  // The verified name that this one passes for, while it waits for the operator.
  resembles: z.string().nullable().default(null),
  // Not public: shoppers read these three only on a quotation.
  taxNumber: z.string(),
  paymentDetails: z.string(),
  terms: z.string(),
  version: z.number(),
  createdAt: z.string(),
});

/** While the operator withholds a shop, its own link opens nothing. */
export const isWithheld = ({ suspended, resembles }) => Boolean(suspended || resembles);

export const SETUP_STEPS = ['logo', 'hours', 'delivery', 'product'];

export const dashboardShape = z.object({
  totalProducts: z.number(),
  activeListings: z.number(),
  categories: z.number(),
  staff: z.number(),
  activeDeals: z.number(),
  newQuotes: z.number(),
  stepsLeft: z.array(z.enum(SETUP_STEPS)),
});
