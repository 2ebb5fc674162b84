import type { AnalyticsSink } from "./types";

/** Posts each event to `endpointUrl`. Without an endpoint it sends nothing. */
export function createHttpAnalyticsSink(endpointUrl: string | undefined): AnalyticsSink {
  return {
    sendEvent(event) {
      if (!endpointUrl) return;
      fetch(endpointUrl, {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify(event),
        credentials: "omit",
        referrerPolicy: "no-referrer",
      }).catch(() => {
        // A failed send is dropped without retry.
      });
    },
  };
}
