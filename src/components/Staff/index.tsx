import type { ReactElement } from "react";
import { StaffContainer } from "./StaffContainer";
import type { StaffProps } from "./types";
import { StaffPropsContext } from "./useStaffProps";

/** One track of a score, engraved and wrapped to the available width. */
export function Staff(props: StaffProps): ReactElement {
  const { score, trackIndex, inline } = props;
  // Through a context, an edit renders the music but not the scroll view around it.
  return (
    <StaffPropsContext value={props}>
      <StaffContainer trackName={score.tracks[trackIndex].name} inline={inline} />
    </StaffPropsContext>
  );
}
