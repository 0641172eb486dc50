export default {
  pace: 'Pace',
  average: 'Average {{pace}}',
  route: 'Your route so far',
  noRoute: 'Your route appears once you move.',
  splits: 'Splits',
  noSplits: 'The first one comes at 1 {{unit}}.',
  keepOpen: 'Keep this page open. A browser stops GPS while the screen is locked.',
  gps: {
    good: 'GPS ready',
    searching: 'Looking for GPS. Find open sky.',
    lost: 'GPS lost. Time keeps running.',
  },
  treadmill: {
    speed: 'Speed',
    otherSpeed: 'Match the treadmill',
    slower: 'Slower',
    faster: 'Faster',
    hint: 'Set the speed whenever the belt changes, or just type the distance when you finish.',
    typedHint: 'From the treadmill’s display. It replaces the one worked out from your speeds.',
    other: 'Other',
  },
  location: {
    denied:
      'An outdoor run needs your location for distance and pace, and access was refused. Allow it in Settings. Your route stays on this device.',
    deniedInBrowser:
      'An outdoor run needs your location for distance and pace, and access was refused. Allow location for this site from the icon beside the address bar.',
    approximate:
      'Only your approximate location is allowed, which cannot measure a run. Turn on precise location in Settings.',
    servicesOff: 'Location is turned off on this device. Turn it on to track an outdoor run.',
    unsupported: 'This device gives the app no location. Use Treadmill run, or log the run afterwards.',
  },
  distance: 'Distance',
  moving: 'Moving {{time}}',
  mayLock: 'You can lock the screen. The run goes on until you tap Finish.',
  pause: 'Pause',
  resume: 'Resume run',
  paused: 'Paused. No distance is added.',
  typedHint: 'GPS measured {{distance}}. Type another only if you know better.',
  note: {
    lost: 'There was no GPS for {{time}}.',
    straightLine: 'That stretch counts as a straight line at most.',
    ride: 'For {{time}} you moved too fast for running. That adds no distance.',
    typeLater: 'You can type the distance when you finish.',
    paceOfRest: 'The pace is that of the rest.',
    corrected: 'The distance is the one that was typed, or the watch’s own.',
  },
  report: {
    movingTime: 'Moving time',
    splitsKey: '≈ marks a split that was not measured all the way.',
    routeKey: 'Dashes mark a gap, a pause or a ride.',
    route: 'Route',
  },
  start: {
    waiting: {
      title: 'Looking for GPS',
      message: 'Stand under open sky. It usually takes a few seconds.',
      action: 'Start without GPS',
    },
    ready: {
      title: 'GPS ready',
      message: 'Your run counts from its first step.',
      action: 'Start run',
    },
  },
  notice: {
    title: 'Outdoor run',
    text: 'GPS is measuring your run.',
  },
  spoken: {
    metric: 'Kilometre {{n}}.',
    imperial: 'Mile {{n}}.',
    minutes_one: '{{count}} minute',
    minutes_other: '{{count}} minutes',
    seconds_one: '{{count}} second',
    seconds_other: '{{count}} seconds',
  },
} as const;
