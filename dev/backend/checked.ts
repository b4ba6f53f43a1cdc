import { BadRequestException, type PipeTransform } from '@nestjs/common';
import * as v from 'valibot';

/** A pipe that refuses, with the reasons, whatever does not fit the schema. */
export function checked<Value>(
  schema: v.GenericSchema<unknown, Value>,
): PipeTransform<unknown, Value> {
  return {
    transform(value) {
      const result = v.safeParse(schema, value);
      if (!result.success) throw new BadRequestException(v.summarize(result.issues));
      return result.output;
    },
  };
}
