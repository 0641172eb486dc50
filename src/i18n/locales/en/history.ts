export default {
  eyebrow: 'Training log',
  filter: 'Show',
  all: 'All',
  tests: 'Tests',
  empty: {
    sessions: {
      title: 'No sessions yet',
      message: 'A workout shows here once you finish and save it.',
      action: 'Choose a workout',
    },
    tests: {
      title: 'No saved tests',
      message: 'Your own 3×45 tests show here once you save them. Athletes’ tests are in Club.',
      action: 'Go to the test',
    },
  },
} as const;
