const OUTPUT_DIRECTORY = "dist/web";

/** Generates the desktop build's service worker from the web export. */
module.exports = {
  globDirectory: OUTPUT_DIRECTORY,
  globPatterns: ["**/*"],
  // Replaces the default, which would skip the fonts and SQLite's WebAssembly under assets/node_modules.
  globIgnores: ["vendor/tesseract/**", "vendor/pdfjs/*/*", "metadata.json"],
  maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
  swDest: `${OUTPUT_DIRECTORY}/service-worker.js`,
  importScripts: ["/notification-clicks.js"],
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
  navigateFallback: "/index.html",
  // The OCR engine and PDF.js's data files are large, so they are downloaded and cached on first use.
  runtimeCaching: [
    { urlPattern: /\/vendor\//, handler: "StaleWhileRevalidate", options: { cacheName: "vendor" } },
  ],
};
