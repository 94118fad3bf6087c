require("@babel/register");
require("./sizes/runSizeChecks").runSizeChecks();
