/** The one unit served both modes wherever they had it, so each starts from it. */
export const settingsByMode = `
  ALTER TABLE bookSettings RENAME COLUMN unit TO audioUnit;
  ALTER TABLE bookSettings ADD COLUMN textUnit TEXT;
  UPDATE bookSettings SET textUnit = audioUnit;
  ALTER TABLE bookSettings ADD COLUMN heldSpeed REAL;
`;
