const http = require("node:http");
const sirv = require("sirv");

/** A server for the built app in `folder`, not yet listening. */
exports.fileServer = (folder) => {
  const serve = sirv(folder, { dev: true });
  return http.createServer((request, response) => {
    // The files are small, and sirv throws on a range that runs backwards.
    delete request.headers.range;
    try {
      serve(request, response);
    } catch {
      response.destroy();
    }
  });
};
