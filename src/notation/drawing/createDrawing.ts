import type { Layout, ShapeKind } from './Shape';

/** The theme colours that notation uses. */
type DrawingColor = 'text' | 'textMuted' | 'outlineStrong' | 'leftHand';

interface PathLayer {
  color: DrawingColor;
  /** 0 for a filled path. */
  strokeWidth: number;
  pathData: string;
}

/** Has one x and one baseline for each character of `text`. */
interface TextLayer {
  color: DrawingColor;
  fontSize: number;
  text: string;
  xs: number[];
  baselineYs: number[];
}

/** Each layer is one SVG node. */
export interface Drawing {
  viewBox: string;
  /** In points. */
  width: number;
  height: number;
  pathLayers: PathLayer[];
  textLayers: TextLayer[];
}

const KIND_COLORS: Partial<Record<ShapeKind, DrawingColor>> = {
  staffLine: 'outlineStrong',
  groupDivider: 'outlineStrong',
  leftLetter: 'leftHand',
  rollBracket: 'outlineStrong',
  rollCount: 'textMuted',
};

/** Merges shapes of one style, since each SVG node is a native view. */
export function createDrawing({ shapes, viewport, scale }: Layout): Drawing {
  const pathLayers: Record<string, PathLayer> = {};
  const textLayers: Record<string, TextLayer> = {};

  for (const shape of shapes) {
    const color = KIND_COLORS[shape.kind] ?? 'text';
    if ('pathData' in shape) {
      const { strokeWidth } = shape;
      const layer = (pathLayers[`${color} ${strokeWidth}`] ??= {
        color,
        strokeWidth,
        pathData: '',
      });
      layer.pathData += `M${shape.x.toFixed(2)} ${shape.y.toFixed(2)}${shape.pathData}`;
    } else {
      const { fontSize } = shape;
      const key = `${color} ${fontSize}`;
      const layer = (textLayers[key] ??= { color, fontSize, text: '', xs: [], baselineYs: [] });
      layer.text += shape.character;
      layer.xs.push(shape.x);
      layer.baselineYs.push(shape.baselineY);
    }
  }

  const { left, top, right, bottom } = viewport;
  return {
    viewBox: `${left} ${top} ${right - left} ${bottom - top}`,
    width: (right - left) * scale,
    height: (bottom - top) * scale,
    pathLayers: Object.values(pathLayers),
    textLayers: Object.values(textLayers),
  };
}
