import { RenderContext } from 'vexflow/bravura';

/**
 * The part of VexFlow's `RenderContext` that a path recorder does not need. Styles are ignored,
 * because the theme colours a drawing. The other methods are not called for notes and beams.
 */
export abstract class GeometryContext extends RenderContext {
  fillStyle = '';
  strokeStyle = '';

  private readonly ignoreStyle = (): this => this;
  save = this.ignoreStyle;
  restore = this.ignoreStyle;
  setFillStyle = this.ignoreStyle;
  setBackgroundFillStyle = this.ignoreStyle;
  setStrokeStyle = this.ignoreStyle;
  setShadowColor = this.ignoreStyle;
  setShadowBlur = this.ignoreStyle;
  setLineCap = this.ignoreStyle;
  setLineDash = this.ignoreStyle;
  setFont = this.ignoreStyle;

  add = rejectCall;
  arc = rejectCall;
  clear = rejectCall;
  clearRect = rejectCall;
  fillRect = rejectCall;
  fillText = rejectCall;
  getFont = rejectCall;
  measureText = rejectCall;
  rect = rejectCall;
  resize = rejectCall;
  scale = rejectCall;
}

function rejectCall(): never {
  throw new Error('GeometryContext supports only lines and Bézier curves');
}
