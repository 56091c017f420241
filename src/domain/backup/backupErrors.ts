import { UserFacingError } from "../UserFacingError";

const CAUSES = {
  foreign: "This file isn’t an Offhand backup. Choose the .zip file that Offhand made.",
  truncated: "This backup is incomplete. It may not have finished downloading or copying.",
  damaged: "This backup is damaged. Try another copy or an earlier backup.",
  newerFormat: "This backup was made by a newer version of Offhand. Update the app, then try again.",
};

/** A file that cannot be restored. It is thrown before anything is written. */
export class InvalidBackupError extends UserFacingError {
  constructor(reason: keyof typeof CAUSES, cause?: unknown) {
    super(CAUSES[reason], { cause });
  }
}
