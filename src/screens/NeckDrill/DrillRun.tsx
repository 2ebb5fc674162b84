import { type ReactElement, useDeferredValue } from "react";
import { useKeepScreenAwake } from "@/hooks/useKeepScreenAwake";
import { DrillLayout } from "./DrillLayout";
import { type DrillOptions, useDrillSession } from "./useDrillSession";
import { usePlayedNotes } from "./usePlayedNotes";
import { VerdictContext } from "./verdictContext";

interface DrillRunProps extends DrillOptions {
  onListeningChange: (isListening: boolean) => void;
}

export function DrillRun({ onListeningChange, ...options }: DrillRunProps): ReactElement {
  const { session, litPositions, ...controls } = useDrillSession(options);
  const microphone = usePlayedNotes(options.isListening, (pitch) =>
    controls.submitResponse({ kind: "pitch", pitch }),
  );
  useKeepScreenAwake();

  // The verdict is painted first; the score, the solution's dots and the buttons follow it. A new
  // prompt is never deferred, because its timer is already running.
  const deferredSession = useDeferredValue(session);
  const deferredLitPositions = useDeferredValue(litPositions);
  const isNewPrompt = deferredSession.prompt !== session.prompt;

  return (
    <VerdictContext value={session.verdict}>
      <DrillLayout
        {...controls}
        session={isNewPrompt ? session : deferredSession}
        litPositions={isNewPrompt ? litPositions : deferredLitPositions}
        microphone={microphone}
        isListening={options.isListening}
        onListeningChange={onListeningChange}
      />
    </VerdictContext>
  );
}
