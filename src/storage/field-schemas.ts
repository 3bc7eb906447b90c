import { z } from 'zod';

/** Ids become directory names and object keys. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);

/** A relative path that cannot leave its directory: no segment is empty or starts with a period. */
export const relativePathSchema = z.string().regex(/^\w[\w.-]*(\/\w[\w.-]*)*$/);

export const timestampSchema = z.iso.datetime();

export const hexSchema = z.string().regex(/^#[0-9A-F]{6}$/i);

export const paintColorSchema = z.object({
  hex: hexSchema,
  name: z.string().optional(),
  brand: z.string().optional(),
  code: z.string().optional(),
});
