export default {
  devices: { title: 'Heart-rate devices', detail: 'Chest strap and watch' },
  health: { title: 'Health access', detail: 'Sleep, HRV and workouts from other apps' },
  subscription: 'Subscription',
  free: 'Free tier',
  data: { title: 'Your data', detail: 'Back up, restore, export or delete all data' },
  errors: {
    title: 'Share the error log',
    none: 'No errors recorded',
    kept_one: '{{count}} entry, without personal data',
    kept_other: '{{count}} entries, without personal data',
    failed: 'The log could not be shared.',
  },
  notMedical: 'A training aid, not a medical device.',
} as const;
