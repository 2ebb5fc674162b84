// Merges drawing commands into as few SVG nodes as possible, since each is a native view on a phone.
import {
  type DrawCommand,
  formatPoint,
  type Ink,
  type LineCommand,
  roundCoordinate,
  type ShapeCommand,
  type TextCommand,
  type TextStyle,
} from "./drawCommands";

interface PathLayer {
  ink: Ink;
  /** 0 fills the path. */
  strokeWidth: number;
  pathData: string;
}

/** Either one text at one position, or single characters with a position each. */
interface TextLayer {
  ink: Ink;
  style: TextStyle;
  text: string;
  xs: number[];
  ys: number[];
}

/** Drawn in order: `paths`, then `texts`. */
interface SvgLayers {
  paths: PathLayer[];
  texts: TextLayer[];
}

function formatPathData(command: LineCommand | ShapeCommand): string {
  return command.kind === "line"
    ? `M${formatPoint(command.x1, command.y1)}L${formatPoint(command.x2, command.y2)}`
    : `M${formatPoint(command.x, command.y)}${command.path}`;
}

export function createSvgLayers(commands: readonly DrawCommand[]): SvgLayers {
  const pathByKey = new Map<string, PathLayer>();
  const textByKey = new Map<string | TextCommand, TextLayer>();

  function addPath(command: LineCommand | ShapeCommand): void {
    const { ink, strokeWidth } = command;
    const key = `${ink} ${strokeWidth}`;
    const layer = pathByKey.get(key) ?? { ink, strokeWidth, pathData: "" };
    layer.pathData += formatPathData(command);
    pathByKey.set(key, layer);
  }

  function addText(command: TextCommand): void {
    const { ink, style, text } = command;
    // A proportional font would apply kerning between the unrelated characters.
    const isMergeable = text.length === 1 && style.font === "mono" && style.anchor === "start";
    const key = isMergeable ? `${ink} ${style.size}` : command;
    const layer = textByKey.get(key) ?? { ink, style, text: "", xs: [], ys: [] };
    layer.text += text;
    layer.xs.push(roundCoordinate(command.x));
    layer.ys.push(roundCoordinate(command.y));
    textByKey.set(key, layer);
  }

  for (const command of commands) {
    if (command.kind === "text") addText(command);
    else addPath(command);
  }
  return { paths: Array.from(pathByKey.values()), texts: Array.from(textByKey.values()) };
}
