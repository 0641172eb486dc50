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
    competitions: 'Competitions',
  },
  stored: {
    title: 'On this device',
    about: '{{size}} MB in all, with your profile, heart-rate samples and routes. Video is never stored.',
    none: 'Only your profile so far.',
  },
  backup: {
    title: 'Backup',
    never: 'No backup yet',
    last: 'Last backup: {{day}}',
    about: 'One file with all your training. You choose where it goes.',
    exposed_one: '{{count}} new or changed record is not backed up.',
    exposed_other: '{{count}} new or changed records are not backed up.',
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
    partial: 'Damaged on this device, so not whole in the backup',
  },
  reminder: { open: 'Back up', later: 'Later' },
  restore: {
    title: 'Restore from a backup',
    subtitle: 'Nothing is removed, and Premium is not carried over.',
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
    added: 'Added',
    cutOff:
      'The file stops before its end, so whatever followed is missing. Copy or download it again if you can.',
    damaged: 'Damaged or impossible in the file',
    whose: {
      question: 'Whose backup is this?',
      mine: 'Mine',
      other: 'Someone else’s',
      seems: {
        mine: 'It comes from another install, with a profile like yours: {{profile}}.',
        other: 'Its profile is not like yours: {{profile}}.',
      },
    },
    comes: 'What comes',
    nothingComes: 'No records that are new to this device.',
    differs_one: '{{count}} record differs',
    differs_other: '{{count}} records differ',
    newerIn: {
      file: '{{record}}: newer in the file',
      device: '{{record}}: newer on this device',
      all: 'In all, newer in the file: {{file}}. On this device: {{device}}.',
    },
    prefer: { newer: 'Keep the newer', device: 'This device’s', file: 'The file’s' },
    stays: 'What stays',
    same_one: '{{count}} record is the same in both.',
    same_other: '{{count}} records are the same in both.',
    nothingRemoved: 'Whatever is only on this device stays.',
    newBaseline: 'With this backup, your baseline is the test of {{day}}: {{kicks}}.',
    profile: {
      comes: 'Your profile: {{inFile}}.',
      none: 'The profile could not be read. You will be asked for it afterwards.',
      take: 'Use the file’s profile',
      both: 'File: {{inFile}}\nHere: {{onDevice}}',
      taken: 'Your profile is the file’s.',
      kept: 'Your profile stayed as it was.',
    },
    replaced_one: '{{count}} record was replaced by the file’s.',
    replaced_other: '{{count}} records were replaced by the file’s.',
    kept_one: '{{count}} record differed, and this device’s stayed.',
    kept_other: '{{count}} records differed, and this device’s stayed.',
    undo: 'Undo the restore',
    undone: 'The restore was undone. Everything is as it was before.',
    undoFailed: 'The restore was not undone',
    club: {
      only_one: 'Their {{count}} test can go into Club. Nothing else is taken, and nothing becomes yours.',
      only_other: 'Their {{count}} tests can go into Club. Nothing else is taken, and nothing becomes yours.',
      noTests: 'Only someone’s tests can be taken from their backup, and this one has none.',
      which: 'Which athlete?',
      new: 'New athlete',
      name: 'Name or alias',
      start: 'Add the tests to Club',
      done: 'The tests are in Club',
    },
  },
  refusal: {
    tooLarge: 'A backup can be {{gigabytes}} GB at most.',
    empty: 'The file is empty. Copy or download the backup again.',
    notBackup: 'This is not a backup from this app. Choose the “taekwondo-backup” file, saved as UTF-8 text.',
    cutOff: 'The file stops before its end. Copy or download the backup again.',
    brokenText:
      'The file was edited or damaged so much that its records cannot be found. Use an untouched copy.',
    newer: 'A newer version of the app made this backup. Update the app, then try again.',
    pastLimit:
      'A record in the file is over {{megabytes}} MB, has too many parts, or is over {{levels}} levels deep. The app writes none like it: use an untouched copy.',
    noProfile: 'The file has no profile, so it is not a whole backup. Use an untouched copy.',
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
    premium: 'Premium ends on this device too.',
  },
  fault: {
    damaged: {
      title: 'Your data cannot be read',
      message:
        'The database on this device is damaged. The app can copy all that is still readable to a new one, and tell you what is lost.',
    },
    newer: {
      title: 'This app is out of date',
      message:
        'A newer version saved your data. Update the app to open it, or start without it and restore a backup from this version.',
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
    unsupported: {
      title: 'This browser cannot run the app',
      message:
        'Missing here: {{lacking}}. Open the app at an https address, in a recent Chrome, Edge, Firefox or Safari.',
    },
    rescue: 'Keep what can be read',
    rescued: {
      all: 'Nothing was lost',
      some: 'All that could be read was kept',
      next: 'If you have a backup, restore it next to bring back the rest.',
      lost: 'Could not be read',
    },
  },
  demo: { label: 'Demo: sample athlete, simulated sensors', reset: 'Reset' },
  record: {
    profile: 'Profile',
    athletes: 'Athlete',
    sessions: 'Session',
    tests: 'Test',
    baselines: 'Choice of baseline',
    checkIns: 'Check-in',
    healthDays: 'Health data',
    importedWorkouts: 'Another app’s workout',
    competitions: 'Competition',
  },
  loss: {
    record: '{{record}}: lost',
    details: '{{record}}: kept, without some of its pulse, route, sets or kicks',
    several: '{{record}}: an unknown number may be lost',
    showAll: 'Show all {{n}}',
  },
  evictable: {
    notInstalled:
      'This browser may erase your training: Safari does after a week without a visit. Make a backup, and install the app.',
    install: 'Install the app',
    how: 'In the browser’s Share or main menu, choose Add to Home Screen or Install. On an iPhone or iPad, restore your backup in the installed app.',
    installed: 'This browser may clear its storage when space runs low. Back up often.',
  },
} as const;
