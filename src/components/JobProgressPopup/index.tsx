import { type ReactElement, useState } from "react";
import { JobProgressCard } from "@/components/ui/JobProgressCard";
import { Popup } from "@/components/ui/Popup";
import type { JobProgress } from "@/hooks/useLongJob";

interface JobProgressPopupProps {
  title: string;
  /** Null hides the popup. */
  progress: JobProgress | null;
  onCancel: () => void;
}

/** Shows a running job above the screen. Dismissing the popup cancels the job. */
export function JobProgressPopup({
  title,
  progress,
  onCancel,
}: JobProgressPopupProps): ReactElement {
  // The bar keeps its last length while the popup fades out.
  const [fraction, setFraction] = useState(0);
  if (progress && progress.fraction !== fraction) setFraction(progress.fraction);
  return (
    <Popup visible={progress !== null} label={title} width={300} onDismiss={onCancel}>
      <JobProgressCard title={title} fraction={fraction} onCancel={onCancel} />
    </Popup>
  );
}
