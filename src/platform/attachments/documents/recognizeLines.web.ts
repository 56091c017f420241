import type { Worker } from "tesseract.js";

import type { PageImage, RecognizedLine } from "../../../types/adapters/attachments";

/** scripts/copyVendorFiles.js fills this directory. The library's defaults would load from a CDN. */
const ASSET_PATH = "/vendor/tesseract";

async function startWorker(): Promise<Worker> {
  const { createWorker, OEM } = await import("tesseract.js");
  return new Promise((resolve, reject) => {
    createWorker("eng", OEM.LSTM_ONLY, {
      workerPath: `${ASSET_PATH}/worker.min.js`,
      corePath: `${ASSET_PATH}/tesseract-core-simd-lstm.wasm.js`,
      langPath: ASSET_PATH,
      workerBlobURL: false,
      cacheMethod: "none",
      // createWorker never settles when the language data fails to load.
      errorHandler: reject,
    }).then(resolve, reject);
  });
}

export async function recognizeLines(image: PageImage): Promise<RecognizedLine[]> {
  const worker = await startWorker();
  try {
    const { data } = await worker.recognize(image.uri, {}, { blocks: true, text: false });
    const lines = (data.blocks ?? []).flatMap((block) => block.paragraphs).flatMap(({ lines }) => lines);
    return lines.map(({ text, bbox }) => ({
      text: text.trim(),
      left: bbox.x0,
      top: bbox.y0,
      width: bbox.x1 - bbox.x0,
      height: bbox.y1 - bbox.y0,
    }));
  } finally {
    await worker.terminate();
  }
}
