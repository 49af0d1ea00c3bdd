const http = require("node:http");
const sirv = require("sirv");

// A built file's name changes with its content. Once kept, it also keeps its compiled code.
const setHeaders = (response, pathname) => {
  if (pathname.startsWith("/assets/"))
    response.setHeader("Cache-Control", "max-age=31536000, immutable");
};

/** A server for the built app in `folder`, not yet listening. */
exports.fileServer = (folder) => {
  const serve = sirv(folder, { dev: true, setHeaders });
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
