import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { createHttpAnalyticsSink } from "../httpSink";

const EVENT = { installId: "abc", name: "tab_viewed", props: { tab: "Tuner" } };

test("an event is posted to the endpoint as JSON", async () => {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");

  createHttpAnalyticsSink(`http://127.0.0.1:${server.address().port}/events`).sendEvent(EVENT);
  const [request, response] = await once(server, "request");
  const body = await json(request);
  response.writeHead(204, { Connection: "close" }).end();
  server.close();

  expect([request.method, request.url, body]).toEqual(["POST", "/events", EVENT]);
});

test("nothing is sent without an endpoint", () => {
  const fetchSpy = jest.spyOn(globalThis, "fetch");
  createHttpAnalyticsSink(undefined).sendEvent(EVENT);
  expect(fetchSpy).not.toHaveBeenCalled();
});
