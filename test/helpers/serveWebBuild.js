const { execSync } = require("node:child_process");
const { once } = require("node:events");
const { createServer } = require("node:http");
const path = require("node:path");
const serveFiles = require("serve-handler");

const DEV_DIRECTORY = path.join(__dirname, "../../dev");

/** Exports the dev entry as a production web build and serves it on localhost. Port 0 takes any free port. */
async function serveWebBuild(port) {
  execSync("npx expo export --platform web", {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  const options = { public: path.join(DEV_DIRECTORY, "dist") };
  const server = createServer((request, response) =>
    serveFiles(request, response, options),
  );
  await once(server.listen(port, "localhost"), "listening");
  return server;
}

if (require.main === module) serveWebBuild(Number(process.argv[2]));

module.exports = { serveWebBuild };
