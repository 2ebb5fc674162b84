import { Glyph, type RenderContext, Stave } from "vexflow/bravura";
import type { Canvas } from "../canvas";
import { createCircleOutline, Outline } from "../outline";

/** The size at which the music font matches a staff space of 10 units. */
const MUSIC_FONT_SIZE = 39;

/**
 * The part of VexFlow's RenderContext that notes, beams and signatures call when drawn in Bravura.
 * It records on a Canvas, which sets the colour.
 */
class CanvasRecorder {
  private readonly canvas: Canvas;
  private readonly savedLineWidths: number[] = [];
  private outline: Outline | null = null;
  private lineWidth = 1;

  constructor(canvas: Canvas) {
    this.canvas = canvas;
  }

  beginPath(): void {
    this.outline = null;
  }

  moveTo(x: number, y: number): void {
    this.outline = this.outline?.moveTo(x, y) ?? new Outline(x, y);
  }

  lineTo(x: number, y: number): void {
    this.outline?.lineTo(x, y);
  }

  bezierCurveTo(x1: number, y1: number, x2: number, y2: number, x: number, y: number): void {
    this.outline?.curveTo(x1, y1, x2, y2, x, y);
  }

  /** Called only for dots, which are whole circles. */
  arc(x: number, y: number, radius: number): void {
    this.outline = createCircleOutline(x, y, radius);
  }

  fill(): void {
    if (this.outline) this.canvas.fillOutline(this.outline);
  }

  stroke(): void {
    if (this.outline) this.canvas.strokeOutline(this.outline, this.lineWidth);
  }

  setLineWidth(width: number): void {
    this.lineWidth = width;
  }

  save(): void {
    this.savedLineWidths.push(this.lineWidth);
  }

  restore(): void {
    this.lineWidth = this.savedLineWidths.pop() ?? 1;
  }

  closePath(): void {}
  setFillStyle(): void {}
  setStrokeStyle(): void {}
  openGroup(): void {}
  closeGroup(): void {}
}

function createRenderContext(canvas: Canvas): RenderContext {
  return new CanvasRecorder(canvas) as unknown as RenderContext;
}

/** Creates the frame of reference for VexFlow elements. Its own lines are never drawn. */
export function createStave(canvas: Canvas, topLineY: number): Stave {
  const stave = new Stave(0, topLineY, 0, { space_above_staff_ln: 0 });
  return stave.setContext(createRenderContext(canvas));
}

/** Draws the music font's glyph with the SMuFL name `glyphName`. */
export function drawGlyph(
  canvas: Canvas,
  glyphName: string,
  x: number,
  y: number,
  scale: number = 1,
): void {
  Glyph.renderGlyph(createRenderContext(canvas), x, y, MUSIC_FONT_SIZE * scale, glyphName);
}
