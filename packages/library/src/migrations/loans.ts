/** `requiresReturn` is null until the service has said. `sentReturns` holds those that it has not answered. */
export const loans = `
  ALTER TABLE onlineItems ADD COLUMN requiresReturn INTEGER;
  CREATE TABLE sentReturns (
    address TEXT NOT NULL, account TEXT NOT NULL, contentId TEXT NOT NULL, PRIMARY KEY (address, account, contentId)
  ) WITHOUT ROWID;
`;
