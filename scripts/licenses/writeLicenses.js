const fs = require("node:fs");
const path = require("node:path");
const { buildLicenseDocument } = require("./buildLicenseDocument");

const outputPath = path.join(__dirname, "../../app/docs/licenses.txt");

fs.writeFileSync(outputPath, buildLicenseDocument());
