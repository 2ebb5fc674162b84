export interface SliderProps {
  /** Names the slider for screen readers. */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  onChange: (value: number) => void;
}
