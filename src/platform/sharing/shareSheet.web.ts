import type { SharingAdapters } from "../../types/adapters/sharing";

async function shareText(text: string): Promise<void> {
  try {
    await navigator.share({ text });
  } catch (error) {
    const isDismissed = error instanceof DOMException && error.name === "AbortError";
    if (!isDismissed) throw error;
  }
}

export const openShareSheet: SharingAdapters["openShareSheet"] = "share" in navigator ? shareText : null;
