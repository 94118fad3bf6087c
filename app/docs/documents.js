export const DOCUMENTS = {
  privacy: { title: "Privacy policy", asset: require("./privacy-policy.md") },
  terms: { title: "Terms of use", asset: require("./terms-of-use.md") },
  licenses: {
    title: "Open-source licences",
    asset: require("./licenses.txt"),
    isCollapsible: true,
  },
};
