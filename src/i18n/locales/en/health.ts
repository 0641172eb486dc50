export default {
  reads: 'Read into the app',
  writes: 'Written back',
  metric: {
    sleep: 'Sleep',
    hrv: 'HRV',
    restingHr: 'Resting heart rate',
    vo2: 'VO₂ max',
    workouts: 'Other apps’ workouts',
  },
  sessions: 'Taekwondo, strength and running sessions',
  waiting_one: '{{count}} session is waiting. It is tried again at each launch.',
  waiting_other: '{{count}} sessions are waiting. They are tried again at each launch.',
  lastSync: 'Last synced {{day}}, {{time}}',
  nothing: 'Nothing came from {{store}}. Check the permissions, and that your wearable writes to it.',
  sync: 'Sync now',
  permissions: 'Change permissions',
  disconnect: 'Stop syncing',
  failed: 'The health store did not answer. Try again.',
  none: 'No health store here',
  elsewhere:
    'On a phone, the app reads Apple Health or Health Connect. Here, a ten-second check-in each morning does the same job.',
  install:
    'Install or update Health Connect, then open this app again. Until then, a ten-second check-in each morning does the same job.',
  checkIn: 'Morning check-in',
  latest: 'Latest: {{day}}',
  unread: 'Could not be read. Try Sync now.',
  unreadFrom: 'Not read from {{store}}',
  rate: {
    title: 'Rate this workout',
    type: 'Closest type',
    pulse: {
      reading: 'Reading its pulse from the health store…',
      found: 'The session takes {{time}} of pulse from the health store.',
      none: 'No pulse was found for it, so your effort sets the load.',
      failed: 'Its pulse could not be read. Open this again later, or save and let your effort set the load.',
    },
  },
} as const;
