const POSITION = `sectionIndex INTEGER NOT NULL, offsetMs INTEGER, charOffset INTEGER,
  bookMs INTEGER NOT NULL, bookChar INTEGER NOT NULL`;

const OF_BOOK = 'TEXT NOT NULL REFERENCES books ON DELETE CASCADE';

export const firstRelease = `
  -- A book's sections, clips, segments, headings and pages belong to an index. One that no book names is swept away.
  CREATE TABLE indexes (id INTEGER PRIMARY KEY AUTOINCREMENT);
  CREATE TABLE sections (
    indexId INTEGER NOT NULL, "index" INTEGER NOT NULL, source TEXT NOT NULL,
    bookMs INTEGER NOT NULL, durationMs INTEGER NOT NULL, bookChar INTEGER NOT NULL, charLength INTEGER NOT NULL,
    PRIMARY KEY (indexId, "index")
  ) WITHOUT ROWID;
  CREATE TABLE clips (
    indexId INTEGER NOT NULL, "order" INTEGER NOT NULL, ${POSITION},
    file TEXT, beginMs INTEGER NOT NULL, durationMs INTEGER NOT NULL, skippable TEXT,
    PRIMARY KEY (indexId, bookMs)
  ) WITHOUT ROWID;
  CREATE TABLE segments (
    indexId INTEGER NOT NULL, "order" INTEGER NOT NULL, ${POSITION},
    sentenceText TEXT NOT NULL, page TEXT, audioClipRef INTEGER, skippable TEXT,
    PRIMARY KEY (indexId, bookChar)
  ) WITHOUT ROWID;
  CREATE TABLE headings (
    indexId INTEGER NOT NULL, "order" INTEGER NOT NULL, ${POSITION},
    level INTEGER NOT NULL, label TEXT NOT NULL, page TEXT,
    PRIMARY KEY (indexId, "order")
  ) WITHOUT ROWID;
  CREATE INDEX headingsByTime ON headings (indexId, bookMs, "order");
  CREATE INDEX headingsByText ON headings (indexId, bookChar, "order");
  CREATE TABLE pages (
    indexId INTEGER NOT NULL, "order" INTEGER NOT NULL, ${POSITION}, label TEXT NOT NULL, key TEXT NOT NULL,
    PRIMARY KEY (indexId, "order")
  ) WITHOUT ROWID;
  CREATE INDEX pagesByTime ON pages (indexId, bookMs, "order");
  CREATE INDEX pagesByText ON pages (indexId, bookChar, "order");
  CREATE INDEX pagesByKey ON pages (indexId, key, "order");

  CREATE TABLE books (
    id TEXT PRIMARY KEY, title TEXT NOT NULL, author TEXT, language TEXT, kind TEXT NOT NULL,
    hasAudio INTEGER NOT NULL, hasText INTEGER NOT NULL, mode TEXT NOT NULL,
    folderPath TEXT NOT NULL, sizeBytes INTEGER NOT NULL, durationSec REAL, durationIsEstimate INTEGER NOT NULL,
    charLength INTEGER NOT NULL, headingLevels TEXT NOT NULL, pageCount INTEGER NOT NULL, warnings TEXT NOT NULL,
    importedAt INTEGER NOT NULL, lastOpenedAt INTEGER, source TEXT NOT NULL, onlineServiceId TEXT, onlineContentId TEXT,
    fileName TEXT NOT NULL, fileSize INTEGER NOT NULL, entryPath TEXT NOT NULL,
    readerVersion INTEGER NOT NULL, indexId INTEGER NOT NULL
  );
  CREATE INDEX booksByUse ON books (coalesce(lastOpenedAt, importedAt));
  CREATE TABLE positions (
    bookId ${OF_BOOK} PRIMARY KEY, ${POSITION}, percent REAL NOT NULL, updatedAt INTEGER NOT NULL,
    anchor TEXT NOT NULL, backPosition TEXT, backAnchor TEXT
  );
  CREATE TABLE bookmarks (
    id TEXT PRIMARY KEY, bookId ${OF_BOOK}, label TEXT NOT NULL, ${POSITION},
    createdAt INTEGER NOT NULL, anchor TEXT NOT NULL
  );
  CREATE INDEX bookmarksByBook ON bookmarks (bookId, bookMs, bookChar);
  CREATE TABLE bookSettings (bookId ${OF_BOOK} PRIMARY KEY, voiceId TEXT, audioSpeed REAL, unit TEXT);

  CREATE TABLE onlineServices (
    id TEXT PRIMARY KEY, name TEXT NOT NULL, url TEXT NOT NULL, username TEXT NOT NULL, passwordRef TEXT NOT NULL,
    lastStatus TEXT NOT NULL, lastCheckedAt INTEGER
  );
  CREATE TABLE onlineItems (
    serviceId TEXT NOT NULL REFERENCES onlineServices ON DELETE CASCADE, contentId TEXT NOT NULL,
    title TEXT NOT NULL, author TEXT, fetchedAt INTEGER NOT NULL, PRIMARY KEY (serviceId, contentId)
  );
  `;
