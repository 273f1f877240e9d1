// The kinds of input that every form and request body is made of.
import { z } from 'zod/v3';
import { PICTURE_URL_PATTERN } from '../media/pictures.js';
import { MAX_AMOUNT_VT } from '../money/amounts.js';
import { visibleLine } from '../text/visibleLine.js';
import { readAmount, readWholeNumber } from './typedNumbers.js';

/**
 * Options for `refine` and `addIssue`. The app translates `code`, with `values` to fill in;
 * `message` is for other callers of the API.
 */
export const fault = (code, message, values) => ({ message, params: { code, ...values } });

export const isId = (value) => /^[1-9]\d{0,17}$/.test(value);

export const id = z.string().refine(isId, fault('invalid', 'is not an id'));

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
export const isStorable = (value) => !/[\0\ud800-\udfff]/u.test(value);

/** A string that is put through `tidy` before `schema` measures it. */
export const tidied = (tidy, schema) =>
  z.preprocess((value) => (typeof value === 'string' ? tidy(value) : value), schema);

export const text = (max, min = 0) =>
  tidied((typed) => typed.trim().normalize(), z.string().min(min).max(max)).refine(
    isStorable,
    fault('bad_character', 'has a character that cannot be stored'),
  );

export const requiredText = (max) => text(max, 1);

const nullIfBlank = (schema) => schema.transform((value) => value || null).nullable();

export const nullableText = (max) => nullIfBlank(text(max));

/** What a person, a shop or a thing is called: one visible line, whatever was pasted. */
export const nameText = (max, min) =>
  tidied((typed) => (isStorable(typed) ? visibleLine(typed) : typed), text(max, min));

export const requiredName = (max) => nameText(max, 1);

export const nullableName = (max) => nullIfBlank(nameText(max));

const emailSpelling = z.string().email();

export const email = requiredText(254)
  .refine(
    (value) => emailSpelling.safeParse(value).success,
    fault('bad_email', 'is not an e-mail address'),
  )
  .transform((value) => value.toLowerCase());

export const NUMBER_FAULTS = {
  required: 'is required',
  negative: 'cannot be negative',
  not_a_number: 'must be a number, such as 1250',
  not_whole: 'must be a whole number, with no decimals',
  ambiguous_number: 'has a dot that could mark thousands or decimals: write it as 1250',
};
const LONGEST_TYPED_NUMBER = 40;

const typedNumber = (read, min, max) =>
  z.preprocess((input, context) => {
    if (typeof input !== 'string' || input.length > LONGEST_TYPED_NUMBER) return input;
    const { value, fault: code } = read(input);
    if (code) context.addIssue({ code: 'custom', ...fault(code, NUMBER_FAULTS[code]) });
    return value;
  }, z.number().int().min(min).max(max));

/** A number, or text that spells one. */
export const wholeNumber = (min, max) => typedNumber(readWholeNumber, min, max);

export const amount = typedNumber(readAmount, 0, MAX_AMOUNT_VT);

const TYPED_RATE = /^\s*\d{1,3}([.,]\d{1,2})?\s*%?\s*$/;
const readRate = (typed) => parseFloat(String(typed).replace(',', '.'));

/** 12.5, or as people type it: "12,5", "15%". */
export const percentage = z
  .union([z.number(), text(12)])
  .refine(
    (typed) => TYPED_RATE.test(typed) && readRate(typed) <= 100,
    fault('bad_rate', 'must be from 0 to 100, with two decimals at most'),
  )
  .transform(readRate);

/** What PostgreSQL's `integer` holds, from 0 up. */
export const storedCount = z
  .number()
  .int()
  .min(0)
  .max(2 ** 31 - 1);

const isNearOurTime = (value) => value >= '1970' && value < '3000';
const farDate = fault('bad_date', 'must be between the years 1970 and 2999');

export const instant = z
  .string()
  .datetime({ offset: true })
  // zod takes any digits for an offset.
  .refine((value) => !Number.isNaN(Date.parse(value)))
  .refine(isNearOurTime, farDate);

export const calendarDate = z.string().date().refine(isNearOurTime, farDate);

export const pictureUrl = z
  .string()
  .regex(PICTURE_URL_PATTERN, 'must be an address that POST /media returned');

/**
 * Like `schema.refine`, but `holds` gets the input as it came, and is asked even while other fields
 * are wrong. So a form shows all of its faults at once.
 */
export const refinedAtOnce = (schema, holds, issue) =>
  z.preprocess((input, context) => {
    if (input && !holds(input)) context.addIssue({ code: 'custom', ...issue });
    return input;
  }, schema);

/** The body of a PATCH: any of `fields`, and the version that the edit started from. */
export const changesTo = (fields) => z.object({ ...fields, version: storedCount }).partial();
