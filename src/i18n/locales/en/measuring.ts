export default {
  guidance: {
    noBody: 'Step into frame',
    feetCut: 'Step back until your feet show',
    headCut: 'Step back until your head shows',
    tooNear: 'Step back',
    tooFar: 'Come closer',
    offCentre: 'Move to the middle',
    noRoom: 'Leave more room for the kick',
    slowCamera: 'The camera is slow. Add light',
    notSteady: 'Stand still in your stance',
    turnSideOn: 'Turn side-on for the best speed figures',
    holdStill: 'Good. Hold still',
  },
  doubt: {
    fewFrames: 'Too few frames a kick. Add light.',
    badAngle: 'Kicks went toward the camera. Film side-on.',
    lostFoot: 'The foot was hidden too often.',
  },
};
