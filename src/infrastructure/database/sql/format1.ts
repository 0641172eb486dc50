/** A released format is never edited. Columns are named as the fields. */
export const FORMAT_1 = `
CREATE TABLE profile (
  slot INTEGER PRIMARY KEY CHECK (slot = 1),
  id TEXT NOT NULL,
  sex TEXT NOT NULL CHECK (sex IN ('male', 'female')),
  birthYear INTEGER NOT NULL,
  weightKg REAL NOT NULL CHECK (weightKg > 0),
  heightCm REAL NOT NULL CHECK (heightCm > 0),
  legLengthCm REAL CHECK (legLengthCm > 0),
  hrMax INTEGER CHECK (hrMax > 0),
  hrRest INTEGER CHECK (hrRest > 0),
  language TEXT NOT NULL
) STRICT;

CREATE TABLE entitlement (
  slot INTEGER PRIMARY KEY CHECK (slot = 1),
  "plan" TEXT NOT NULL CHECK ("plan" IN ('monthly', 'annual')),
  premiumUntil REAL NOT NULL
) STRICT;

CREATE TABLE athletes (
  id TEXT PRIMARY KEY,
  alias TEXT NOT NULL CHECK (alias <> ''),
  sex TEXT NOT NULL CHECK (sex IN ('male', 'female')),
  birthYear INTEGER NOT NULL,
  weightKg REAL NOT NULL CHECK (weightKg > 0),
  heightCm REAL NOT NULL CHECK (heightCm > 0),
  legLengthCm REAL CHECK (legLengthCm > 0),
  createdAt REAL NOT NULL
) STRICT;

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  type TEXT NOT NULL CHECK (type IN ('kyorugi', 'poomsae', 'kibon', 'strength', 'run_outdoor', 'run_treadmill')),
  day TEXT NOT NULL CHECK (day IS date(day)),
  startedAt REAL NOT NULL,
  utcOffsetMin REAL NOT NULL,
  endedAt REAL NOT NULL,
  activeSec REAL NOT NULL CHECK (activeSec >= 0),
  rounds INTEGER CHECK (rounds >= 0),
  distanceM REAL CHECK (distanceM >= 0),
  volumeKg REAL CHECK (volumeKg >= 0),
  rpe INTEGER NOT NULL CHECK (rpe BETWEEN 0 AND 10),
  hrSource TEXT NOT NULL CHECK (hrSource IN ('none', 'strap', 'watch')),
  avgBpm REAL,
  peakBpm REAL,
  zoneSec TEXT NOT NULL,
  trimp REAL,
  kcal REAL,
  load REAL NOT NULL CHECK (load >= 0),
  loadSource TEXT NOT NULL CHECK (loadSource IN ('trimp', 'rpe')),
  healthExported INTEGER NOT NULL CHECK (healthExported IN (0, 1)),
  notes TEXT
) STRICT;
CREATE INDEX sessionsByStart ON sessions (startedAt, id);
CREATE INDEX sessionsByType ON sessions (type, startedAt, id);
CREATE INDEX sessionLoads ON sessions (day, startedAt, endedAt, load);

CREATE TABLE sessionDetails (
  id TEXT PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  strengthSets TEXT NOT NULL,
  physiology TEXT NOT NULL,
  roundSpans TEXT NOT NULL,
  speedEntries TEXT NOT NULL,
  hrSamples TEXT NOT NULL,
  route TEXT NOT NULL
) STRICT;

CREATE TABLE exportQueue (id TEXT PRIMARY KEY REFERENCES sessions ON DELETE CASCADE) STRICT, WITHOUT ROWID;
CREATE TRIGGER queueNewSession AFTER INSERT ON sessions WHEN NOT new.healthExported BEGIN
  INSERT INTO exportQueue VALUES (new.id);
END;
CREATE TRIGGER requeueSession AFTER UPDATE OF healthExported ON sessions BEGIN
  DELETE FROM exportQueue WHERE id = new.id;
  INSERT INTO exportQueue SELECT new.id WHERE NOT new.healthExported;
END;

CREATE TABLE tests (
  id TEXT PRIMARY KEY,
  athleteId TEXT REFERENCES athletes ON DELETE CASCADE,
  day TEXT NOT NULL CHECK (day IS date(day)),
  startedAt REAL NOT NULL,
  utcOffsetMin REAL NOT NULL,
  totalKicks INTEGER NOT NULL CHECK (totalKicks >= 0),
  flagged INTEGER NOT NULL CHECK (flagged IN (0, 1)),
  hrEndSet3 REAL,
  hrEndRest3 REAL,
  hrRecovery REAL,
  fatigueIndexPct REAL,
  asymmetryPct REAL,
  vo2Est REAL,
  kcal REAL,
  trimp REAL,
  load REAL NOT NULL CHECK (load >= 0),
  sets TEXT NOT NULL CHECK (json_array_length(sets) = 3),
  notes TEXT
) STRICT;
CREATE INDEX testsBySubject ON tests (athleteId, startedAt, id, day, load);
CREATE INDEX testsByStart ON tests (startedAt);

CREATE TABLE testDetails (
  id TEXT PRIMARY KEY REFERENCES tests ON DELETE CASCADE,
  body TEXT NOT NULL,
  physiology TEXT NOT NULL,
  counterVersion INTEGER NOT NULL,
  poseModel TEXT NOT NULL,
  kicks TEXT NOT NULL,
  hrSamples TEXT NOT NULL
) STRICT;

CREATE TABLE baselines (
  subjectKey TEXT PRIMARY KEY,
  testId TEXT NOT NULL UNIQUE REFERENCES tests ON DELETE CASCADE
) STRICT;

CREATE TABLE checkIns (
  day TEXT PRIMARY KEY CHECK (day IS date(day)),
  sleepMin REAL CHECK (sleepMin >= 0),
  restingHr REAL CHECK (restingHr >= 0),
  hrvMs REAL CHECK (hrvMs >= 0),
  hrvKind TEXT CHECK (hrvKind IN ('rmssd', 'sdnn')),
  unwell INTEGER NOT NULL CHECK (unwell IN (0, 1))
) STRICT, WITHOUT ROWID;

CREATE TABLE healthDays (
  day TEXT PRIMARY KEY CHECK (day IS date(day)),
  sleepMin REAL CHECK (sleepMin >= 0),
  restingHr REAL CHECK (restingHr >= 0),
  hrvMs REAL CHECK (hrvMs >= 0),
  hrvKind TEXT CHECK (hrvKind IN ('rmssd', 'sdnn')),
  vo2 REAL CHECK (vo2 >= 0)
) STRICT, WITHOUT ROWID;

CREATE TABLE importedWorkouts (
  id TEXT PRIMARY KEY,
  day TEXT NOT NULL CHECK (day IS date(day)),
  startedAt REAL NOT NULL,
  utcOffsetMin REAL NOT NULL,
  endedAt REAL NOT NULL,
  sourceName TEXT NOT NULL,
  excluded INTEGER NOT NULL CHECK (excluded IN (0, 1))
) STRICT;
CREATE INDEX importedWorkoutsByDay ON importedWorkouts (day, startedAt);

CREATE TABLE dailyMetrics (
  day TEXT PRIMARY KEY CHECK (day IS date(day)),
  sleepMin REAL,
  hrvMs REAL,
  restingHr REAL,
  vo2 REAL,
  load REAL NOT NULL,
  externalLoad REAL NOT NULL,
  recovery REAL CHECK (recovery BETWEEN 0 AND 100),
  atl REAL NOT NULL,
  ctl REAL NOT NULL,
  tsb REAL
) STRICT, WITHOUT ROWID;

CREATE TABLE restingBaseline (slot INTEGER PRIMARY KEY CHECK (slot = 1), restingHr REAL, hrvMs REAL) STRICT;

CREATE TABLE schedule (
  slot INTEGER PRIMARY KEY CHECK (slot = 1),
  nextTestDay TEXT NOT NULL CHECK (nextTestDay IS date(nextTestDay)),
  reason TEXT NOT NULL
) STRICT;

CREATE TABLE backupState (
  slot INTEGER PRIMARY KEY CHECK (slot = 1),
  lastBackupAt REAL,
  reminderDismissedAt REAL
) STRICT;
`;
