export default {
  devices: { title: 'Heart-rate devices', detail: 'Chest strap and watch' },
  health: { title: 'Health access', detail: 'Sleep, HRV and workouts from other apps' },
  subscription: 'Subscription',
  free: 'Free tier',
  data: { title: 'Your data', detail: 'Back up, restore, export or delete all data' },
  notMedical: 'A training aid, not a medical device.',
} as const;
