import { selectUnreferencedPaths } from "../../database/queries/content/attachments";
import { coalesceCalls } from "../coalesceCalls";
import type { Core } from "../core";

export type FileCleanup = {
  /** Deletes the stored files that no row refers to: purged attachments, and what a crash left behind. */
  removeOrphanedFiles: () => Promise<void>;
  /**
   * No file is removed while `operation` runs. Write files and then commit their rows inside it.
   * If it fails, the files that it left without a row are removed.
   */
  protectFiles: <Result>(operation: () => Promise<Result>) => Promise<Result>;
};

export function createFileCleanup({ adapters, database }: Core): FileCleanup {
  const { storage } = adapters.attachments;
  let protectionCount = 0;
  let isRemovalDeferred = false;
  let latestRemoval: Promise<void> = Promise.resolve();

  async function deleteUnreferencedFiles(): Promise<void> {
    const storedPaths = await storage.listRelativePaths();
    if (storedPaths.length === 0) return;
    const orphanedPaths = await database.read((reader) => selectUnreferencedPaths(reader, storedPaths));
    for (const relativePath of orphanedPaths) await storage.deleteFile(relativePath);
  }

  const removeOrphanedFiles = coalesceCalls(async () => {
    isRemovalDeferred = protectionCount > 0;
    if (isRemovalDeferred) return;
    latestRemoval = deleteUnreferencedFiles().catch((error) =>
      adapters.logError("Orphaned attachment files could not be removed.", error),
    );
    await latestRemoval;
  });

  async function protectFiles<Result>(operation: () => Promise<Result>): Promise<Result> {
    protectionCount += 1;
    try {
      // A removal that has started could delete a path that `operation` is about to restore.
      await latestRemoval;
      return await operation();
    } catch (error) {
      isRemovalDeferred = true;
      throw error;
    } finally {
      protectionCount -= 1;
      if (isRemovalDeferred) void removeOrphanedFiles();
    }
  }

  return { removeOrphanedFiles, protectFiles };
}
