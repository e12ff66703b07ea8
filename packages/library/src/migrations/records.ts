/**
 * `ownTitle` stays null until the book has been read again, and `booksInFile` until it is replaced.
 * `loan` and `nextIndex` are JSON.
 */
export const records = `
  ALTER TABLE books ADD COLUMN ownTitle TEXT;
  ALTER TABLE books ADD COLUMN booksInFile INTEGER;
  ALTER TABLE books ADD COLUMN loan TEXT;
  ALTER TABLE books ADD COLUMN nextIndex TEXT;
  ALTER TABLE books ADD COLUMN triedVersion INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE books ADD COLUMN tries INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX booksByOwnTitle ON books (ownTitle);
  UPDATE books SET loan = (
    SELECT json_object('address', url, 'account', username, 'contentId', onlineContentId)
    FROM onlineServices WHERE onlineServices.id = onlineServiceId
  );
`;
