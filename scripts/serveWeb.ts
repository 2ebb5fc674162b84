// Serves an exported web build on this machine. Usage: tsx scripts/serveWeb.ts <directory> <port>
import { createWebServer } from "./webServer";

const [directory, port] = process.argv.slice(2);
createWebServer(directory).listen(Number(port), "127.0.0.1", () => {
  console.log(`Serving ${directory} at http://127.0.0.1:${port}`);
});
