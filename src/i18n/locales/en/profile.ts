export default {
  title: 'Profile',
  editHint: 'Changes apply from now on. Saved sessions and tests keep their figures.',
  sex: 'Sex',
  birthYear: 'Birth year',
  weight: 'Weight',
  height: 'Height',
  legLength: 'Leg length',
  legHint: 'Hip joint to floor, standing barefoot. It makes kick speed and height more exact.',
  legImplausible:
    'Leg length should be {{min}} to {{max}} cm at this height. Measure from the hip joint to the floor.',
  hrMax: 'Maximum heart rate',
  hrMaxHint: 'Left empty, it is estimated from your age.',
  hrRest: 'Resting heart rate',
  hrRestHint: 'Just after waking. Left empty, it is learned from your morning readings.',
  language: 'Language',
  languageHint: 'For screens, spoken cues, the widget and PDF reports.',
  step: 'Step {{step}} of {{steps}}',
  welcome: {
    title: 'Train hard on the right days',
    start: 'Get started',
    restore: 'Restore a backup',
    readiness: {
      title: 'Know what today suits',
      detail: 'Log your training and see recovery and load at a glance.',
    },
    test: { title: 'Measure your kicks', detail: 'The camera counts and times the 3×45 test. No sensors.' },
    privacy: { title: 'No account', detail: 'Everything stays on this device. Video is never stored.' },
  },
  body: { title: 'About you', subtitle: 'Load, calories and kick power are worked out from these.' },
  heartRate: {
    title: 'Your heart rate',
    subtitle: 'These set your training zones. Leave out what you don’t know.',
  },
  health: {
    title: 'Health data',
    subtitle: 'Sleep, HRV and resting heart rate make your recovery score sharper.',
    detail:
      'The app reads sleep, HRV, resting heart rate, VO₂ max and other apps’ workouts, and writes your sessions back. Training and testing work without it.',
    unavailable: 'This device has no health store. A ten-second morning check-in on Today does the same job.',
    connect: 'Connect health data',
    skip: 'Continue without',
  },
} as const;
