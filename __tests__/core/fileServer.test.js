import { once } from "node:events";
import http from "node:http";
import path from "node:path";
import { fileServer } from "../../bin/fileServer";

let server;

const statusOf = (options) =>
  new Promise((resolve, reject) =>
    http
      .request(
        {
          host: "127.0.0.1",
          port: server.address().port,
          agent: false,
          ...options,
        },
        (response) => resolve(response.resume().statusCode),
      )
      .on("error", reject)
      .end(),
  );

beforeAll(() => {
  server = fileServer(path.join(__dirname, "../../web")).listen(0, "127.0.0.1");
  return once(server, "listening");
});

afterAll(() => new Promise((resolve) => server.close(resolve)));

test.each([
  [{ headers: { range: "bytes=5-2" } }, 200],
  [{ headers: { range: "bytes=-1--3" } }, 200],
  [{ path: "/?Trips&TripResult=tripId:t1" }, 200],
  [{ path: "/%" }, 404],
  [{ path: "/%00" }, 404],
  [{ path: `/${"a".repeat(5000)}` }, 404],
  [{ path: "/index.html/more" }, 404],
])("odd request %#:  the server lives on", async (options, status) => {
  expect([await statusOf(options), await statusOf({})]).toEqual([status, 200]);
});
