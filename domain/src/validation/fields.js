// The kinds of input that every form and request body is made of.
import { z } from 'zod';
import { PICTURE_URL_PATTERN } from '../media/pictures.js';
import { MAX_AMOUNT_VT } from '../money/amounts.js';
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

export const text = (max) =>
  z
    .string()
    .trim()
    .normalize()
    .max(max)
    .refine(isStorable, fault('bad_character', 'has a character that cannot be stored'));

export const requiredText = (max) => text(max).min(1);

/** Text that is null when left blank. */
export const nullableText = (max) =>
  text(max)
    .transform((value) => value || null)
    .nullable();

export const email = requiredText(254)
  .toLowerCase()
  .refine((value) => z.regexes.email.test(value), fault('bad_email', 'is not an e-mail address'));

const NUMBER_FAULTS = {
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
  }, z.int().min(min).max(max));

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

const isNearOurTime = (value) => value >= '1970' && value < '3000';
const farDate = fault('bad_date', 'must be between the years 1970 and 2999');

export const instant = z.iso.datetime({ offset: true }).refine(isNearOurTime, farDate);

export const calendarDate = z.iso.date().refine(isNearOurTime, farDate);

export const pictureUrl = z
  .string()
  .regex(PICTURE_URL_PATTERN, 'must be an address that POST /media returned');

/**
 * The body of a PATCH: any of `fields`, and the version that the edit started from. Give those
 * fields no zod default, or leaving one out would reset it.
 */
export const changesTo = (fields) =>
  z.object({ ...fields, version: z.int32().nonnegative() }).partial();
