export default {
  title: 'Your data',
  subtitle:
    'No account, no server: it all stays on this device. If the device is lost, only a backup survives.',
  kind: {
    sessions: 'Sessions',
    tests: 'Saved tests',
    athletes: 'Club athletes',
    checkIns: 'Check-ins',
    healthDays: 'Days of health data',
    importedWorkouts: 'Other apps’ workouts',
  },
  stored: {
    title: 'On this device',
    about: '{{size}} MB in all, with your profile, heart-rate samples and routes. Video is never stored.',
    evictable: 'This browser may clear its storage when space runs low. Back up often.',
  },
  backup: {
    title: 'Backup',
    never: 'No backup yet',
    last: 'Last backup: {{day}}',
    about: 'One file with all your training. You choose where it goes.',
    exposed_one: '{{count}} session or test is not backed up.',
    exposed_other: '{{count}} sessions and tests are not backed up.',
    start: 'Back up now',
    working: 'Writing the backup',
    failed: 'No backup was made',
    ask: {
      title: 'Did you save the file?',
      message:
        'Keep {{name}} somewhere other than this device. It is not encrypted: whoever has it can read your health data, routes and athletes.',
      yes: 'Yes, it is saved',
      no: 'Not yet',
    },
  },
  reminder: { open: 'Back up', later: 'Later' },
  restore: {
    title: 'Restore from a backup',
    subtitle:
      'Adds what this device is missing. Nothing already here is changed, and Premium is not carried over.',
    find: {
      title: 'Find your backup file',
      message:
        'Its name starts with “taekwondo-backup”. You will see what it holds before anything is restored.',
    },
    choose: 'Choose a file',
    chooseAnother: 'Choose another file',
    checking: 'Checking the file',
    madeOn: 'Backup of {{day}}',
    span: 'Training from {{from}} to {{to}}.',
    start: 'Restore this backup',
    working: 'Restoring',
    failed: 'Nothing was restored',
    done: 'Backup restored',
    allHere: 'Everything in the file is now on this device.',
    nothingNew: 'Everything in the file was already here, so nothing changed.',
    added: 'Added',
  },
  refusal: {
    tooLarge: 'The file is over the limit of {{limit}} MB. Check that you chose the backup.',
    empty: 'The file is empty. Copy or download the backup again.',
    notBackup: 'This is not a backup from this app. Choose the “taekwondo-backup” file, saved as UTF-8 text.',
    cutOff: 'The file stops before its end. Copy or download the backup again.',
    brokenText: 'The file was edited or damaged and is no longer valid JSON. Use an untouched copy.',
    newer: 'A newer version of the app made this backup. Update the app, then try again.',
    badRecord: 'The entry {{place}} is missing, repeated or invalid. Use an untouched copy of the backup.',
  },
  failure: {
    diskFull: 'The device is out of space. Free some, then try again.',
    other: 'Check that the device has free space, then try again. ({{cause}})',
  },
  csv: {
    title: 'Spreadsheets',
    sessions: { title: 'Export sessions', detail: 'CSV with effort, load, zones and notes' },
    days: { title: 'Export daily metrics', detail: 'CSV with recovery, sleep, HRV and load' },
    tests: { title: 'Export tests', detail: 'CSV with every set, yours and Club’s' },
    failed: 'Nothing was exported',
  },
  deleteAll: {
    start: 'Delete all data',
    title: 'Delete all data?',
    message:
      'Your profile, sessions, tests, athletes and settings are erased from this device for good. Files you shared and workouts in your health app stay where they are.',
    confirm: 'Delete everything',
    failed: 'Not everything was deleted',
  },
  fault: {
    damaged: {
      title: 'Your data cannot be read',
      message: 'The database on this device is damaged. Restore your latest backup to carry on.',
    },
    newer: {
      title: 'This app is out of date',
      message:
        'A newer version saved your data. Update the app to open it, or restore a backup from this version.',
    },
    otherTab: {
      title: 'Open in another tab',
      message:
        'Your data can be open in one tab at a time. Close the other one, and this tab will take over.',
    },
    unavailable: {
      title: 'Storage is not available',
      message:
        'Nothing was changed. Check that the device has free space. In a browser, use a window that is not private.',
    },
    kept: 'The old database is never overwritten. It stays on this device until you choose Delete all data.',
    startEmpty: {
      start: 'Start without my data',
      title: 'Start without your data?',
      message: 'The app opens empty and stops using the old database. You can still restore a backup later.',
      confirm: 'Start empty',
    },
  },
  demo: { label: 'Demo: sample athlete, simulated sensors', reset: 'Reset' },
} as const;
