import { createRegion, EMPTY_CONTENT } from '../../core/design/defaults';
import type { Design, Region, WallPerspective } from '../../core/design/types';
import { createRectangleAtOrigin } from '../../core/geometry/rectangle';
import { createImagePoint } from '../../core/geometry/types';
import type { Template, TemplateRegion } from './types';

function createPerspective({ perspective }: TemplateRegion): WallPerspective | null {
  if (!perspective) return null;
  const [topLeft, topRight, bottomRight, bottomLeft] = perspective.corners.map(({ x, y }) =>
    createImagePoint(x, y),
  );
  return { corners: [topLeft, topRight, bottomRight, bottomLeft], physicalSize: perspective.physicalSize };
}

/** The files that a design of `template` refers to. It needs its own copies, to outlive the template. */
export function listTemplateFiles(template: Template): string[] {
  return [template.imageFileName, ...template.regions.map((region) => region.maskFileName)];
}

export function createTemplateDesign(template: Template, name: string, createId: () => string): Design {
  const bounds = createRectangleAtOrigin(template);
  const regions = template.regions.map((region): Region => ({
    ...createRegion(createId(), region.name, 'template', {
      kind: 'raster',
      maskPath: region.maskFileName,
      bounds,
      request: null,
    }),
    perspective: createPerspective(region),
    albedoHex: region.albedoHex,
  }));
  const createdAt = new Date().toISOString();
  return {
    id: createId(),
    name,
    sourceType: 'template',
    templateId: template.id,
    baseImagePath: template.imageFileName,
    width: template.width,
    height: template.height,
    createdAt,
    updatedAt: createdAt,
    content: {
      ...EMPTY_CONTENT,
      regions,
      painterBrief: { ...EMPTY_CONTENT.painterBrief, location: template.kind },
    },
  };
}
