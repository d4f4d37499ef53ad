import type { RenderContext } from 'vexflow/bravura';
import { GeometryContext } from './GeometryContext';
import type { Bounds, PathShape, ShapeKind } from './Shape';
import { expandBounds } from './bounds';

/** Maps the recorded origin to (x, y). `slant` is the rightward shift per unit of height. */
export interface Transform {
  x?: number;
  y?: number;
  scale?: number;
  slant?: number;
}

/** The groups that VexFlow opens around the parts of a note. */
const GROUP_KINDS: readonly ShapeKind[] = ['notehead', 'stem', 'beam'];

function createEmptyBounds(): Bounds {
  return { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
}

function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

class ShapeRecorder extends GeometryContext {
  readonly shapes: PathShape[] = [];
  private readonly groupKinds: (ShapeKind | undefined)[] = [];
  private pathData = '';
  private bounds = createEmptyBounds();
  private lineWidth = 1;

  constructor(
    private readonly defaultKind: ShapeKind,
    private readonly transform: Required<Transform>,
  ) {
    super();
  }

  openGroup(groupName?: string): void {
    this.groupKinds.push(GROUP_KINDS.find((kind) => kind === groupName));
  }

  closeGroup(): void {
    this.groupKinds.pop();
  }

  setLineWidth(lineWidth: number): this {
    this.lineWidth = lineWidth;
    return this;
  }

  beginPath(): this {
    this.pathData = '';
    this.bounds = createEmptyBounds();
    return this;
  }

  moveTo(x: number, y: number): this {
    this.pathData += `M${this.addPoint(x, y)}`;
    return this;
  }

  lineTo(x: number, y: number): this {
    this.pathData += `L${this.addPoint(x, y)}`;
    return this;
  }

  quadraticCurveTo(x1: number, y1: number, x: number, y: number): this {
    this.pathData += `Q${this.addPoint(x1, y1)} ${this.addPoint(x, y)}`;
    return this;
  }

  bezierCurveTo(x1: number, y1: number, x2: number, y2: number, x: number, y: number): this {
    this.pathData += `C${this.addPoint(x1, y1)} ${this.addPoint(x2, y2)} ${this.addPoint(x, y)}`;
    return this;
  }

  closePath(): this {
    this.pathData += 'Z';
    return this;
  }

  fill(): this {
    return this.addShape(0);
  }

  stroke(): this {
    return this.addShape(roundCoordinate(this.lineWidth * this.transform.scale));
  }

  /** Adds a point to the bounds and returns its path data. Control points enclose their curve. */
  private addPoint(recordedX: number, recordedY: number): string {
    const { transform, bounds } = this;
    const x = transform.x + (recordedX - recordedY * transform.slant) * transform.scale;
    const y = transform.y + recordedY * transform.scale;
    if (x < bounds.left) bounds.left = x;
    if (x > bounds.right) bounds.right = x;
    if (y < bounds.top) bounds.top = y;
    if (y > bounds.bottom) bounds.bottom = y;
    return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
  }

  private addShape(strokeWidth: number): this {
    this.shapes.push({
      kind: this.groupKinds.at(-1) ?? this.defaultKind,
      bounds: expandBounds(this.bounds, strokeWidth / 2),
      pathData: this.pathData,
      strokeWidth,
    });
    return this;
  }
}

/** Returns what `draw` draws as SVG path data, so that VexFlow needs no DOM. */
export function recordShapes(
  defaultKind: ShapeKind,
  { x = 0, y = 0, scale = 1, slant = 0 }: Transform,
  draw: (context: RenderContext) => void,
): PathShape[] {
  const recorder = new ShapeRecorder(defaultKind, { x, y, scale, slant });
  draw(recorder);
  return recorder.shapes;
}
