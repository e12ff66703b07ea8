/** The runs of a table's rows that are skippable alike, each with where it starts and ends along the table's axis. */
const runsOf = (table: string, start: string, length: string) => `
  SELECT indexId, skippable AS kind, min(${start}) AS start, max(${start} + size) AS end FROM (
    SELECT indexId, skippable, ${start}, ${length} AS size,
      "order" - row_number() OVER (PARTITION BY indexId, skippable ORDER BY "order") AS run
    FROM ${table} WHERE skippable IS NOT NULL
  ) GROUP BY indexId, skippable, run`;

/** SQLite's `length` counts characters, and offsets count UTF-16 units, so a sentence is measured to the next one. */
const SEGMENT_LENGTH = `coalesce(
  (SELECT min(bookChar) FROM segments AS next WHERE next.indexId = segments.indexId AND next.bookChar > segments.bookChar),
  (SELECT max(bookChar + charLength) FROM sections WHERE sections.indexId = segments.indexId)
) - bookChar`;

/** What was skippable becomes spans, along one axis each, which serve until the book is indexed again. */
export const spans = `
  CREATE TABLE spans (
    indexId INTEGER NOT NULL, "order" INTEGER NOT NULL, kind TEXT NOT NULL,
    startMs INTEGER NOT NULL, endMs INTEGER NOT NULL, startChar INTEGER NOT NULL, endChar INTEGER NOT NULL,
    required INTEGER NOT NULL, noteName TEXT,
    PRIMARY KEY (indexId, "order")
  ) WITHOUT ROWID;
  CREATE INDEX spansByTime ON spans (indexId, length(endMs - startMs), startMs) WHERE endMs > startMs;
  CREATE INDEX spansByText ON spans (indexId, length(endChar - startChar), startChar) WHERE endChar > startChar;
  CREATE INDEX spansByKind ON spans (indexId, kind, noteName);

  INSERT INTO spans
  SELECT indexId, row_number() OVER (PARTITION BY indexId) - 1, kind, startMs, endMs, startChar, endChar, 0, NULL FROM (
    SELECT indexId, kind, start AS startMs, end AS endMs, 0 AS startChar, 0 AS endChar
    FROM (${runsOf('clips', 'bookMs', 'durationMs')})
    UNION ALL
    SELECT indexId, kind, 0, 0, start, end FROM (${runsOf('segments', 'bookChar', SEGMENT_LENGTH)})
  );

  ALTER TABLE clips DROP COLUMN skippable;
  ALTER TABLE segments DROP COLUMN skippable;
  ALTER TABLE segments ADD COLUMN opens TEXT NOT NULL DEFAULT 'sentence';
  ALTER TABLE segments ADD COLUMN marks TEXT;
  CREATE INDEX paragraphs ON segments (indexId, bookChar) WHERE opens = 'paragraph';
`;
