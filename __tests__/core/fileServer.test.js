import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import os from "node:os";
import path from "node:path";
import { fileServer } from "../../bin/fileServer";

let server;
let folder;

const responseTo = (options) =>
  new Promise((resolve, reject) =>
    http
      .request(
        {
          host: "127.0.0.1",
          port: server.address().port,
          agent: false,
          ...options,
        },
        (response) => resolve(response.resume()),
      )
      .on("error", reject)
      .end(),
  );

const statusOf = async (options) => (await responseTo(options)).statusCode;

beforeAll(() => {
  folder = fs.mkdtempSync(path.join(os.tmpdir(), "served-"));
  fs.mkdirSync(path.join(folder, "assets"));
  for (const file of ["index.html", "assets/app-1a2b.js"])
    fs.writeFileSync(path.join(folder, file), "Some content");
  server = fileServer(folder).listen(0, "127.0.0.1");
  return once(server, "listening");
});

afterAll(async () => {
  await new Promise((resolve) => server.close(resolve));
  fs.rmSync(folder, { recursive: true });
});

test.each([
  ["/", "no-store"],
  ["/assets/app-1a2b.js", "max-age=31536000, immutable"],
  ["/assets/app-gone.js", undefined],
])("a browser may keep %s: %s", async (address, rule) => {
  const { headers } = await responseTo({ path: address });
  expect(headers["cache-control"]).toBe(rule);
});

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
