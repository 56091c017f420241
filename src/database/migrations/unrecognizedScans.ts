/** Version 3. Earlier versions did not record why a scan has no text, so each such scan gets one more attempt. */
export const UNRECOGNIZED_SCANS = `
CREATE TABLE unrecognizedScans (attachmentId TEXT PRIMARY KEY) STRICT;

INSERT INTO unrecognizedScans SELECT id FROM attachments WHERE kind = 'scan' AND ocrText IS NULL;

CREATE TRIGGER deleteUnrecognizedScan AFTER DELETE ON attachments BEGIN
  DELETE FROM unrecognizedScans WHERE attachmentId = old.id;
END;
`;
