// The acceptance tests run the server inside the app's Jest environment, whose export conditions select browser builds.
// `NODE_PACKAGES` are resolved as Node resolves them; everything else is left to the preset.
const resolveWithPreset = require(require("jest-expo/ios/jest-preset").resolver);

const NODE_PACKAGES = ["pdfkit", "fontkit", "iconv-lite"];

module.exports = function resolveModule(request, options) {
  return NODE_PACKAGES.includes(request)
    ? options.defaultResolver(request, { ...options, conditions: ["node", "require", "default"] })
    : resolveWithPreset(request, options);
};
