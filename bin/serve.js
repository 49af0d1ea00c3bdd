#!/usr/bin/env node
const path = require("node:path");
const { fileServer } = require("./fileServer");

// Fixed, because the browser keeps the user's data under this address.
const HOST = "127.0.0.1";
const PORT = 4817;

fileServer(path.join(__dirname, "..", "dist"))
  .on("error", (error) => {
    console.error(
      error.code === "EADDRINUSE"
        ? `Port ${PORT} is in use. If the app is already running, open http://${HOST}:${PORT}/`
        : error.message,
    );
    process.exit(1);
  })
  .listen(PORT, HOST, () => {
    console.log(`Travel Points Tracker is at http://${HOST}:${PORT}/`);
  });
