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
    month: 'Nothing to show for this month. Tap a day to add a session.',
    match: {
      title: 'Nothing matches',
      message: 'Nothing here fits this filter or search.',
      action: 'Show everything',
    },
  },
  search: 'Search',
  searchHint: 'Notes and exercises',
  clear: 'Clear the search',
  calendar: 'Calendar',
  list: 'List',
  week: 'Week',
  band: { light: 'Light', moderate: 'Moderate', hard: 'Hard', veryHard: 'Very hard' },
  exercise: { eyebrow: 'Exercise', best: 'Best: {{set}}' },
} as const;
