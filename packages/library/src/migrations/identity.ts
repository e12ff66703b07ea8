/** A stored book gets these values when it is indexed again. `volume` is JSON. */
export const identity = `
  ALTER TABLE books ADD COLUMN identifier TEXT;
  ALTER TABLE books ADD COLUMN date TEXT;
  ALTER TABLE books ADD COLUMN publisher TEXT;
  ALTER TABLE books ADD COLUMN volume TEXT NOT NULL DEFAULT 'null';
`;
