const STEPS_PER_UNIT = 20;
/** The control point distance at which a cubic curve best matches a quarter circle of radius 1. */
const CIRCLE_CONTROL_RATIO = 0.5523;

/** Builds the relative path of a ShapeCommand from absolute coordinates. */
export class Outline {
  path = "";
  readonly x: number;
  readonly y: number;
  // The current point in whole steps from (x, y), so that rounding errors do not accumulate.
  private stepX = 0;
  private stepY = 0;

  constructor(x: number, y: number) {
    this.x = x;
    this.y = y;
  }

  moveTo(x: number, y: number): this {
    this.path += `m${this.advanceToPoint(x, y)}`;
    return this;
  }

  lineTo(x: number, y: number): this {
    this.path += `l${this.advanceToPoint(x, y)}`;
    return this;
  }

  curveTo(x1: number, y1: number, x2: number, y2: number, x: number, y: number): this {
    const controlPoints = `${this.formatPoint(x1, y1)} ${this.formatPoint(x2, y2)}`;
    this.path += `c${controlPoints} ${this.advanceToPoint(x, y)}`;
    return this;
  }

  private formatPoint(x: number, y: number): string {
    const deltaX = Math.round((x - this.x) * STEPS_PER_UNIT) - this.stepX;
    const deltaY = Math.round((y - this.y) * STEPS_PER_UNIT) - this.stepY;
    return `${deltaX / STEPS_PER_UNIT} ${deltaY / STEPS_PER_UNIT}`;
  }

  private advanceToPoint(x: number, y: number): string {
    const point = this.formatPoint(x, y);
    this.stepX = Math.round((x - this.x) * STEPS_PER_UNIT);
    this.stepY = Math.round((y - this.y) * STEPS_PER_UNIT);
    return point;
  }
}

/** Runs anticlockwise, as the music font's glyphs do, so merged shapes overlap without holes. */
export function createCircleOutline(x: number, y: number, radius: number): Outline {
  const control = radius * CIRCLE_CONTROL_RATIO;
  return new Outline(x - radius, y)
    .curveTo(x - radius, y + control, x - control, y + radius, x, y + radius)
    .curveTo(x + control, y + radius, x + radius, y + control, x + radius, y)
    .curveTo(x + radius, y - control, x + control, y - radius, x, y - radius)
    .curveTo(x - control, y - radius, x - radius, y - control, x - radius, y);
}
