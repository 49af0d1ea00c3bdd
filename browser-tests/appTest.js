import { test as base, expect } from "@playwright/test";
import { driveApp } from "./driveApp";

/** Every test also fails on a console error, and on any request beyond the app's own files. */
export const test = base.extend({
  app: async ({ page, context, baseURL }, provide) => {
    const complaints = [];
    context.on(
      "console",
      (message) =>
        ["error", "warning"].includes(message.type()) &&
        complaints.push(message.text()),
    );
    context.on("weberror", (failure) =>
      complaints.push(failure.error().message),
    );
    context.on("request", (request) => {
      const isOwnFile =
        request.method() === "GET" &&
        /^\/(assets\/[\w.-]+|blank|\?[\w=&:,%.-]+)?$/.test(
          request.url().replace(baseURL, ""),
        );
      if (!isOwnFile) complaints.push(`Request to ${request.url()}`);
    });
    page.on("websocket", (socket) =>
      complaints.push(`Socket to ${socket.url()}`),
    );
    await provide({
      ...driveApp(page),
      takeComplaints: () => complaints.splice(0),
    });
    expect(complaints).toEqual([]);
  },
});

export const testJourneys = (journeys) => {
  for (const [name, journey] of Object.entries(journeys))
    test(name, ({ app }) => journey(app));
};
