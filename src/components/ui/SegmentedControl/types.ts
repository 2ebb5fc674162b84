export interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** The width of each segment; the control shrinks if its parent is narrower. */
  segmentWidth?: number;
}

export const DEFAULT_SEGMENT_WIDTH = 72;
