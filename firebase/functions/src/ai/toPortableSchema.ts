import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

function pickPortableKeywords({ type, properties, items }: JsonSchema): JsonSchema {
  if (type === 'array') return { type, items: pickPortableKeywords(items as JsonSchema) };
  if (properties === undefined) return { type };
  return {
    type,
    properties: Object.fromEntries(
      Object.entries(properties).map(([name, schema]) => [name, pickPortableKeywords(schema as JsonSchema)]),
    ),
    required: Object.keys(properties),
    additionalProperties: false,
  };
}

/**
 * Converts a schema of objects, arrays and primitives. Some endpoints answer `$schema`, bounds, patterns and
 * formats with status 400, so only zod checks those.
 */
export function toPortableSchema(schema: z.ZodType): JsonSchema {
  return pickPortableKeywords(z.toJSONSchema(schema, { io: 'input' }));
}
