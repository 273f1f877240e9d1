// The domain's schemas are zod 3's, which is small enough for the app. Zod 4 compiles a schema, and
// then checks a page of products in a tenth of the time.
import mapValues from 'lodash/mapValues.js';
import memoize from 'lodash/memoize.js';
import { z } from 'zod';
import { z as z3 } from 'zod/v3';

function inZod4(schema) {
  switch (schema.constructor) {
    case z3.ZodString:
      return z.string();
    case z3.ZodNumber:
      return z.number();
    case z3.ZodBoolean:
      return z.boolean();
    case z3.ZodEnum:
      return z.enum(schema.options);
    case z3.ZodObject:
      return z.object(mapValues(schema.shape, inZod4));
    case z3.ZodArray:
      return z.array(inZod4(schema.element));
    case z3.ZodNullable:
      return inZod4(schema.unwrap()).nullable();
    case z3.ZodOptional:
      return inZod4(schema.unwrap()).optional();
    case z3.ZodDefault:
      return inZod4(schema.removeDefault()).default(schema.parse(undefined));
    default:
      return z.transform((value) => schema.parse(value));
  }
}

/** Its `parse` drops every field that the endpoint does not declare, so none leaks by accident. */
export const replySchemaOf = memoize(({ reply }) => reply && z.compile(inZod4(reply)));
