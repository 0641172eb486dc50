/** SQLite cannot lift a column's constraint, so the column makes way for one without. The field's check remains. */
const unconstrained = (table: string, column: string, type: string): string => `
ALTER TABLE ${table} RENAME COLUMN ${column} TO constrained;
ALTER TABLE ${table} ADD COLUMN ${column} ${type};
UPDATE ${table} SET ${column} = constrained;
ALTER TABLE ${table} DROP COLUMN constrained;`;

/** What a new field's declaration cannot do by itself. */
export const FORMAT_2 = `
${unconstrained('sessions', 'rpe', 'INTEGER')}
${unconstrained('sessions', 'hrSource', 'TEXT')}
${unconstrained('sessions', 'loadSource', 'TEXT')}
${unconstrained('tests', 'sets', 'TEXT')}
${unconstrained('testDetails', 'poseModel', 'TEXT')}

ALTER TABLE tests ADD COLUMN counterVersion INTEGER;
UPDATE tests SET counterVersion = (SELECT counterVersion FROM testDetails WHERE id = tests.id);
ALTER TABLE testDetails DROP COLUMN counterVersion;

UPDATE baselines SET subjectKey = '3x45/' || subjectKey;

CREATE TABLE competitions (
  id TEXT PRIMARY KEY,
  day TEXT NOT NULL CHECK (day IS date(day)),
  name TEXT NOT NULL
) STRICT;

CREATE TABLE drafts (kind TEXT PRIMARY KEY, draft TEXT NOT NULL) STRICT;

CREATE TABLE retractions (id TEXT PRIMARY KEY, triesLeft INTEGER NOT NULL) STRICT, WITHOUT ROWID;
CREATE TRIGGER retractSession AFTER DELETE ON sessions BEGIN
  INSERT INTO retractions VALUES (old.id, 5);
END;
CREATE TRIGGER reinstateSession AFTER INSERT ON sessions WHEN new.id IN (SELECT id FROM retractions) BEGIN
  DELETE FROM retractions WHERE id = new.id;
  UPDATE sessions SET healthExported = 0 WHERE id = new.id AND healthExported;
END;

DROP TABLE dailyMetrics;
DROP TABLE restingBaseline;
DROP TABLE schedule;
`;
