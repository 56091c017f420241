import type { SourceFile } from "../../src/types/adapters/attachments";
import type { SharedContent } from "../../src/types/adapters/system";

const PHOTO_SIZE = 640;

function createSourceFile(name: string, blob: Blob): SourceFile {
  return { uri: URL.createObjectURL(blob), name, mimeType: blob.type, sizeBytes: blob.size };
}

/** Draws a paint swatch, since the sample data has no photographs. */
async function createPhoto(name: string, colors: string[]): Promise<SourceFile> {
  const canvas = new OffscreenCanvas(PHOTO_SIZE, PHOTO_SIZE);
  const context = canvas.getContext("2d");
  if (context === null) throw new Error("OffscreenCanvas has no 2d context.");
  colors.forEach((color, index) => {
    context.fillStyle = color;
    context.fillRect(0, (index * PHOTO_SIZE) / colors.length, PHOTO_SIZE, PHOTO_SIZE);
  });
  return createSourceFile(name, await canvas.convertToBlob({ type: "image/jpeg" }));
}

/** What the simulator can share into the app, by the label of its button. */
export const SAMPLE_SHARES: Record<string, () => Promise<Partial<SharedContent>>> = {
  "A web page": async () => ({ texts: ["https://recipes.example/baking/one-bowl-banana-bread"] }),
  "Some text": async () => ({
    texts: ["Bring the permission slip on Friday\nThe coach leaves at 8:15. Packed lunch, no glass bottles."],
  }),
  "Two photos": async () => ({
    files: [
      await createPhoto("Hallway colors.jpg", ["#DCE6DD", "#A9C3B0", "#5F8A6E"]),
      await createPhoto("Kitchen colors.jpg", ["#F6EBD0", "#E0BC6E", "#B9853A"]),
    ],
  }),
  "Files, one too large": async () => ({
    files: [
      createSourceFile(
        "Packing list.txt",
        new Blob(["Tent, stove, two sleeping bags"], { type: "text/plain" }),
      ),
      createSourceFile(
        "Campsite tour.mov",
        new Blob([new Uint8Array(31_000_000)], { type: "video/quicktime" }),
      ),
    ],
  }),
};
