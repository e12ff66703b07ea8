/** The one place to go back to becomes the first of a list, which is JSON: each position with its anchor. */
export const recentPlaces = `
  ALTER TABLE positions ADD COLUMN recentPlaces TEXT NOT NULL DEFAULT '[]';
  UPDATE positions SET recentPlaces = json_array(json_object('position', json(backPosition), 'anchor', json(backAnchor)))
    WHERE backPosition IS NOT NULL;
  ALTER TABLE positions DROP COLUMN backPosition;
  ALTER TABLE positions DROP COLUMN backAnchor;
`;
