export default {
  export: 'Export PDF',
  failed: 'The PDF could not be made. Check that the device has free space, then try again.',
  madeWith: 'Taekwondo Training Tracker. A training aid, not medical advice.',
} as const;
