import { createServer, type Server } from "node:http";
import sirv from "sirv";

/** Creates a static server for an exported web build. */
export function createWebServer(directory: string): Server {
  return createServer(
    sirv(directory, {
      single: true,
      etag: true,
      setHeaders(response) {
        // Cross-origin isolation lets ONNX Runtime use more than one thread.
        response.setHeader("Cross-Origin-Opener-Policy", "same-origin");
        response.setHeader("Cross-Origin-Embedder-Policy", "require-corp");
      },
    }),
  );
}
