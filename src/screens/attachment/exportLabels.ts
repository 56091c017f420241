/** How each export method is offered. */
export const EXPORT_LABELS = {
  share: { label: "Share", icon: "share-outline" },
  download: { label: "Download", icon: "download-outline" },
} as const;
