import { clamp } from 'es-toolkit/math/clamp';

export interface Size {
  width: number;
  height: number;
}

/** The same shape with a long edge of at most `maxEdge`. It never enlarges. */
export function fitWithin({ width, height }: Size, maxEdge: number): Size {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  const scaled = (edge: number) => Math.max(1, Math.round(edge * scale));
  return { width: scaled(width), height: scaled(height) };
}

export function centredSquare({ width, height }: Size) {
  const edge = Math.min(width, height);
  return {
    originX: Math.floor((width - edge) / 2),
    originY: Math.floor((height - edge) / 2),
    width: edge,
    height: edge,
  };
}

/** A tile of this width in a picture's shape. A panorama or a long screenshot is cropped. */
export function tileSize(picture: Size, width: number): Size {
  return {
    width,
    height: Math.round(width * clamp(picture.height / picture.width || 1, 0.5, 4 / 3)),
  };
}
