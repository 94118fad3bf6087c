// What can be checked of the native projects without Xcode or the Android SDK.
const fs = require("node:fs");
const { after } = require("node:test");
const { checkAndroidProject } = require("./native/checkAndroidProject");
const { checkIosProject } = require("./native/checkIosProject");
const { checkLocalModules } = require("./native/checkLocalModules");
const { generateProjects } = require("./native/expoCli");

const projectDirectory = generateProjects();
after(() => fs.rmSync(projectDirectory, { recursive: true }));

checkLocalModules();
checkAndroidProject(projectDirectory);
checkIosProject(projectDirectory);
