export default {
  share: {
    action: 'Share with a coach',
    send: 'Share the file',
    holds: 'This test alone',
    holdsDetail:
      'Its kicks and pulse, and the sex, birth year, weight, height and leg length that it was measured with. A coach opens it under Club, Import.',
    stays: 'Everything else stays here',
    staysDetail: 'No name, notes, other tests, training or health data.',
  },
  receive: {
    title: 'Open a shared test',
    detail: 'From an athlete’s own phone',
    intro:
      'The athlete opens a saved test and taps “Share with a coach”. Save the file that they send, and choose it here.',
    choose: 'Choose files',
    which: 'Which athlete?',
    add: 'Add the test',
    added: 'Added to the tests of {{alias}}',
    mismatch: '{{alias}} has another sex or birth year than the test.',
    held: 'It is among the tests of {{alias}}, and counts once.',
    own: 'This is your own test, and it stays yours.',
    notAdded: 'Not added',
    refused: {
      notTest: 'This is not a shared test. Ask the athlete for the file from “Share with a coach”.',
      damaged: 'The file is damaged or was edited. Ask for it again.',
      newer: 'A newer version of the app made it. Update this one.',
      future: 'The test is dated in the future. Check the date on both devices.',
    },
  },
} as const;
