const { cpSync } = require("node:fs");
const path = require("node:path");

/** For each directory of public/vendor, its files and directories by package. */
const VENDOR_FILES = {
  tesseract: {
    "tesseract.js": ["dist/worker.min.js"],
    "tesseract.js-core": ["tesseract-core-simd-lstm.wasm.js"],
    "@tesseract.js-data/eng": ["4.0.0_best_int/eng.traineddata.gz"],
  },
  pdfjs: {
    "pdfjs-dist": [
      "legacy/build/pdf.min.mjs",
      "legacy/build/pdf.worker.min.mjs",
      "cmaps",
      "standard_fonts",
      "wasm",
    ],
  },
};

/** Puts what the desktop's text recognition and PDF reader load at run time where Expo serves and exports it. */
function copyVendorFiles(projectRoot) {
  for (const [directoryName, sourcePathsByPackage] of Object.entries(VENDOR_FILES)) {
    for (const [packageName, sourcePaths] of Object.entries(sourcePathsByPackage)) {
      const packageRoot = path.dirname(require.resolve(`${packageName}/package.json`));
      for (const sourcePath of sourcePaths) {
        const destination = path.join(projectRoot, "public/vendor", directoryName, path.basename(sourcePath));
        cpSync(path.join(packageRoot, sourcePath), destination, { recursive: true });
      }
    }
  }
}

module.exports = { copyVendorFiles };
