import { z, type ZodType } from 'zod';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown().optional() });

type DecodeResult<Value> = { type: 'valid'; value: Value } | { type: 'corrupt' | 'newerVersion' };

export function encodeEnvelope(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data: value });
}

export function decodeEnvelope<Value>(text: string, schema: ZodType<Value>): DecodeResult<Value> {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > FORMAT_VERSION) return { type: 'newerVersion' };
    return { type: 'valid', value: schema.parse(data) };
  } catch {
    return { type: 'corrupt' };
  }
}
