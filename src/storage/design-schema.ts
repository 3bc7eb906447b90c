import { z } from 'zod';

import { MAX_IMAGE_EDGE } from '../core/design/defaults';
import type { Design } from '../core/design/types';
import type { ImagePoint } from '../core/geometry/types';
import type { DataFileType } from './data-file';
import { hexSchema, idSchema, paintColorSchema, relativePathSchema, timestampSchema } from './field-schemas';

function isPoint(value: unknown): boolean {
  const point = value as Partial<ImagePoint> | null;
  return Number.isFinite(point?.x) && Number.isFinite(point?.y);
}

const pointSchema = z.custom<ImagePoint>(isPoint);
// A design can hold tens of thousands of points, which z.array would copy one by one.
const pointListSchema = z.custom<ImagePoint[]>((value) => Array.isArray(value) && value.every(isPoint));
const sizeSchema = z.object({ width: z.number(), height: z.number() });
const operationSchema = z.enum(['add', 'subtract']);

const selectionRequestSchema = z.discriminatedUnion('tool', [
  z.object({ tool: z.literal('quick'), seed: pointSchema, tolerance: z.number() }),
  z.object({
    tool: z.literal('smart'),
    seeds: z.array(z.object({ operation: operationSchema, points: pointListSchema })),
    selectionThreshold: z.number(),
  }),
]);

const shapeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('polygon'), points: pointListSchema }),
  z.object({ kind: z.literal('stroke'), points: pointListSchema, radius: z.number() }),
  z.object({
    kind: z.literal('raster'),
    maskPath: relativePathSchema,
    bounds: sizeSchema.extend({ x: z.number(), y: z.number() }),
    request: selectionRequestSchema.nullable(),
  }),
]);

const finishSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('none') }),
  z.object({ type: z.literal('color'), color: paintColorSchema, opacity: z.number() }),
  z.object({
    type: z.literal('texture'),
    textureId: idSchema,
    scale: z.number(),
    rotation: z.number(),
    opacity: z.number(),
  }),
]);

const regionSchema = z.object({
  id: z.string(),
  name: z.string(),
  visible: z.boolean(),
  selectionMode: z.enum(['smart', 'polygon', 'lasso', 'quick', 'brush', 'template']),
  mask: z.object({
    base: shapeSchema,
    edits: z.array(z.object({ operation: operationSchema, shape: shapeSchema })),
  }),
  finish: finishSchema,
  perspective: z
    .object({
      corners: z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]),
      physicalSize: sizeSchema.nullable(),
    })
    .nullable(),
  albedoHex: hexSchema.nullable(),
  measurement: z
    .object({
      widthMeters: z.number(),
      heightMeters: z.number(),
      doorCount: z.number(),
      windowCount: z.number(),
    })
    .nullable(),
});

const painterBriefSchema = z.object({
  note: z.string(),
  location: z.enum(['interior', 'exterior']),
  unitSystem: z.enum(['metric', 'us']).nullable(),
  coverageSquareMetersPerLiter: z.number().nullable(),
  doorSquareMeters: z.number(),
  windowSquareMeters: z.number(),
  specificationByPaintKey: z.record(
    z.string(),
    z.object({
      sheen: z.enum(['flat', 'matte', 'eggshell', 'satin', 'semi-gloss', 'gloss']).nullable(),
      coatCount: z.number(),
    }),
  ),
});

/** Checks structure and paths. It leaves value ranges to the editor, so that no edit makes a file unreadable. */
export const designSchema: z.ZodType<Design> = z.object({
  id: idSchema,
  name: z.string(),
  sourceType: z.enum(['photo', 'template']),
  templateId: z.string().nullable(),
  baseImagePath: relativePathSchema,
  width: z.int().positive().max(MAX_IMAGE_EDGE),
  height: z.int().positive().max(MAX_IMAGE_EDGE),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  content: z.object({
    regions: z.array(regionSchema),
    barriers: z.array(z.object({ start: pointSchema, end: pointSchema })),
    variants: z.array(
      z.object({ id: z.string(), name: z.string(), finishByRegionId: z.record(z.string(), finishSchema) }),
    ),
    lighting: z.object({ whitePoint: pointSchema.nullable(), brightness: z.number() }),
    painterBrief: painterBriefSchema,
  }),
});

export const DESIGN_FILE: DataFileType<Design> = { kind: 'design', schema: designSchema };
