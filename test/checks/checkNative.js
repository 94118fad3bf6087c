// What can be checked of the native projects without Xcode or the Android SDK.
const { checkAndroidProject } = require("./native/checkAndroidProject");
const { checkIosProject } = require("./native/checkIosProject");
const { checkLocalModules } = require("./native/checkLocalModules");
const { generateProjects } = require("./native/expoCli");

const projectDirectory = generateProjects();

checkLocalModules();
checkAndroidProject(projectDirectory);
checkIosProject(projectDirectory);
