import type { DrawCommand, Ink, TextStyle } from "./drawCommands";
import type { Outline } from "./outline";

/** Collects drawing commands in the current `ink`. */
export class Canvas {
  readonly commands: DrawCommand[] = [];
  ink: Ink = "main";

  drawLine(x1: number, y1: number, x2: number, y2: number, strokeWidth: number): void {
    this.commands.push({ kind: "line", ink: this.ink, x1, y1, x2, y2, strokeWidth });
  }

  drawText(text: string, x: number, y: number, style: TextStyle): void {
    this.commands.push({ kind: "text", ink: this.ink, x, y, text, style });
  }

  strokeOutline({ x, y, path }: Outline, strokeWidth: number): void {
    this.commands.push({ kind: "shape", ink: this.ink, x, y, path, strokeWidth });
  }

  fillOutline(outline: Outline): void {
    this.strokeOutline(outline, 0);
  }

  drawWithInk(ink: Ink, draw: () => void): void {
    const previousInk = this.ink;
    this.ink = ink;
    draw();
    this.ink = previousInk;
  }
}
