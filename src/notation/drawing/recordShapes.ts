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

interface Offset {
  x: number;
  y: number;
}

const ORIGIN: Offset = { x: 0, y: 0 };

/** The groups that VexFlow opens around the parts of a note. */
const GROUP_KINDS: readonly ShapeKind[] = ['notehead', 'stem', 'beam'];

function createEmptyBounds(): Bounds {
  return { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
}

export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

class ShapeRecorder extends GeometryContext {
  readonly shapes: PathShape[] = [];
  private readonly groupKinds: (ShapeKind | undefined)[] = [];
  private pathData = '';
  private bounds = createEmptyBounds();
  private lineWidth = 1;
  /** The current point and the start of its subpath, as offsets from the transformed origin. */
  private pen = ORIGIN;
  private subpathStart = ORIGIN;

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
    this.pen = ORIGIN;
    this.bounds = createEmptyBounds();
    return this;
  }

  moveTo(x: number, y: number): this {
    this.subpathStart = this.addPoint(x, y);
    return this.addCommand('m', [], this.subpathStart);
  }

  lineTo(x: number, y: number): this {
    return this.addCommand('l', [], this.addPoint(x, y));
  }

  quadraticCurveTo(x1: number, y1: number, x: number, y: number): this {
    return this.addCommand('q', [this.addPoint(x1, y1)], this.addPoint(x, y));
  }

  bezierCurveTo(x1: number, y1: number, x2: number, y2: number, x: number, y: number): this {
    const controlPoints = [this.addPoint(x1, y1), this.addPoint(x2, y2)];
    return this.addCommand('c', controlPoints, this.addPoint(x, y));
  }

  closePath(): this {
    this.pathData += 'z';
    this.pen = this.subpathStart;
    return this;
  }

  fill(): this {
    return this.addShape(0);
  }

  stroke(): this {
    return this.addShape(roundCoordinate(this.lineWidth * this.transform.scale));
  }

  /** Transforms a point and adds it to the bounds. Control points enclose their curve. */
  private addPoint(recordedX: number, recordedY: number): Offset {
    const { transform, bounds } = this;
    const offset = {
      x: roundCoordinate((recordedX - recordedY * transform.slant) * transform.scale),
      y: roundCoordinate(recordedY * transform.scale),
    };
    bounds.left = Math.min(bounds.left, transform.x + offset.x);
    bounds.right = Math.max(bounds.right, transform.x + offset.x);
    bounds.top = Math.min(bounds.top, transform.y + offset.y);
    bounds.bottom = Math.max(bounds.bottom, transform.y + offset.y);
    return offset;
  }

  private addCommand(command: string, controlPoints: Offset[], endPoint: Offset): this {
    const coordinates = [...controlPoints, endPoint].map(
      ({ x, y }) => `${roundCoordinate(x - this.pen.x)} ${roundCoordinate(y - this.pen.y)}`,
    );
    this.pathData += command + coordinates.join(' ');
    this.pen = endPoint;
    return this;
  }

  private addShape(strokeWidth: number): this {
    this.shapes.push({
      kind: this.groupKinds.at(-1) ?? this.defaultKind,
      bounds: expandBounds(this.bounds, strokeWidth / 2),
      x: this.transform.x,
      y: this.transform.y,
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
