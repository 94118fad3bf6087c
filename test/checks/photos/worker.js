require("@babel/register");
const { parentPort } = require("node:worker_threads");
const { checkPhoto } = require("./checkPhoto");

parentPort.on("message", async (photoPath) => {
  const result = await checkPhoto(photoPath).catch((error) => ({
    colorDifferences: [],
    failures: [error.stack],
  }));
  parentPort.postMessage(result);
});
