export default {
  title: 'Heart-rate devices',
  subtitle: 'A live pulse adds zones, TRIMP and calories to your sessions.',
  pulse: 'Heart rate',
  noPulse: 'No pulse',
  connected: 'Connected · {{bpm}} bpm',
  source: { label: 'Heart-rate source', none: 'None', strap: 'Chest strap', watch: 'Watch' },
  strap: {
    find: 'Find a strap',
    another: 'Pair another strap',
    forget: 'Forget this strap',
    nearby: 'Straps nearby',
    howTo: 'Wet the contacts and put the strap on first: it wakes on your skin.',
    connecting: 'Connecting…',
    notFound: 'No signal. Put it on and keep it close.',
    lost: 'Strap disconnected',
    retrying: 'Keep going. Reconnecting every {{seconds}} s.',
  },
  watch: {
    waiting: 'Open the app on your watch and tap “Test pulse only”.',
    lost: 'Watch disconnected',
    retrying: 'Keep going. Check that the app is running on your watch.',
    modes:
      'Open the app on your watch. “Workout” starts a kyorugi session here. “Test pulse only” sends your pulse and never starts one.',
    elsewhere:
      'The watch app needs an Apple Watch and an iPhone. With any other watch, turn on its heart-rate broadcast and pair it as a chest strap.',
    face: {
      workout: 'Session running on your phone',
      pulseOnly: 'Sending your pulse',
      testRunning: 'Test in progress: pulse only',
      finished: 'Session finished',
    },
  },
  bluetooth: {
    unsupported: 'Bluetooth is not available here. Use the phone app, or Chrome or Edge.',
    off: 'Bluetooth is off. Turn it on to reach your strap.',
    refused: 'The app is not allowed to use Bluetooth. Allow it in your settings to reach your strap.',
    pairAgain: 'The browser forgets a strap when the page closes. Find it again to connect.',
    failed: 'The search did not work. Turn Bluetooth off and on, then try again.',
  },
  widget: { open: 'Open the app for today’s advice' },
} as const;
