export default {
  entry: 'From a video',
  about: 'A test that was filmed earlier',
  set: 'Set {{n}}',
  picture: 'A frame of the video, with the athlete’s skeleton',
  pick: {
    choose: 'Choose video',
    opening: 'Opening the video',
    clips: 'One clip of the whole test, or one for each set',
    clip: 'One clip of the set',
    formats: 'MP4, MOV or WebM, up to {{minutes}} minutes.',
    framing: 'Filmed side-on, from head to feet',
    framingDetail: 'A still, level camera at hip height gives the most figures.',
    private: 'The video stays on this device',
    privateDetail: 'Only the result can be saved.',
  },
  setUp: {
    title: 'Is this the athlete?',
    subtitle: 'If the skeleton is on someone else, tap the athlete.',
    another: 'Another moment',
    speed: 'Does it play in slow motion?',
    speedHint:
      'Slow motion would make every kick read too slow. It must be slowed equally from start to end.',
    normal: 'No',
    analyse: 'Analyse',
  },
  reading: {
    progress: 'Analysed',
    title: 'Following the kicks',
    subtitle: 'The sets are read side by side, and the rests are skipped.',
  },
  starts: {
    title: 'Check the starts',
    subtitle:
      'These come from the first kicks. To change one, stop the video on the signal and tap Start here.',
    here: 'Start here',
    at: 'From {{time}}',
    overlap: 'This set starts before the one above has ended. Move one of them.',
    cutShort: 'The video ends {{seconds}} s before this set does, so its count may be too low.',
    oddRest:
      'The rest before this set was {{seconds}} s, not {{rest}} s, so the result may not compare with other tests.',
    result: 'See the result',
  },
  problem: {
    count: 'Choose one clip of the whole test, or {{sets}} clips at once, one for each set.',
    countOne: 'Choose one clip.',
    notVideo: '{{name}} is not a video that can be read here. Choose an MP4, MOV or WebM file.',
    codec:
      'This browser cannot decode {{name}}. Try another browser, or save the video as H.264. On an iPhone that is called Most Compatible.',
    tooLong: '{{name}} is over {{minutes}} minutes long. Trim it to the test, then choose it again.',
    tooShort:
      '{{name}} is too short. The test has {{sets}} sets of {{seconds}} s at normal speed. If you have one clip for each set, choose them all at once.',
    tooShortOne: '{{name}} is too short. The set lasts {{seconds}} s at normal speed.',
    nobody: 'Nobody was found in {{name}}. The athlete must be in the picture from head to feet.',
    noKicks:
      'No kicks were found. Check that the skeleton is on the athlete, and that their feet are in the picture.',
    damaged: '{{name}} could not be read to its end. It may be damaged or only partly copied. Copy it again.',
    modelFailed: 'Kick tracking did not load. Reload the page and try again.',
  },
} as const;
