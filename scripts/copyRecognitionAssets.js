const { cpSync } = require("node:fs");
const path = require("node:path");

const ASSET_MODULE_PATHS = [
  "tesseract.js/dist/worker.min.js",
  "tesseract.js-core/tesseract-core-simd-lstm.wasm.js",
  "@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz",
];

/** Puts the desktop's text recognition files where Expo serves and exports them as /vendor/tesseract/. */
function copyRecognitionAssets(projectRoot) {
  for (const modulePath of ASSET_MODULE_PATHS) {
    const destination = path.join(projectRoot, "public/vendor/tesseract", path.basename(modulePath));
    cpSync(require.resolve(modulePath), destination);
  }
}

module.exports = { copyRecognitionAssets };
