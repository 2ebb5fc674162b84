import type { EditorAction } from "@/lib/editor/actions";

export type ActionHandler = (action: EditorAction) => void;

export type SheetName =
  | "tracks"
  | "playback"
  | "song"
  | "measure"
  | "beat"
  | "view"
  | "keyboard"
  | "export";
