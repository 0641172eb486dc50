export default {
  title: 'Premium',
  subtitle: 'Workouts, readiness, the camera test and backups are always free.',
  noPayment: 'This build takes no payment. Premium starts at once and costs nothing.',
  benefit: {
    tests: 'Save tests and compare them with your baseline',
    history: 'Your whole training history',
    pdf: 'PDF reports of sessions and tests',
    club: 'Club: test and follow your athletes',
  },
  planLabel: 'Plan',
  plan: { monthly: 'Monthly', annual: 'Annual' },
  see: 'See Premium',
  start: 'Start Premium',
  restore: 'Restore purchase',
  active: 'Premium is on',
  until: '{{plan}}, until {{date}}',
  neverDeletes: 'If Premium ends, older history and Club are hidden. Nothing is deleted.',
  lapsed: 'Premium ended on {{date}}. Everything you saved is still on this device.',
  problem: {
    cancelled: 'The purchase was cancelled. You are still on the free tier.',
    unreachable: 'The store did not answer or refused. You are still on the free tier. Try again.',
    nothingToRestore: 'The store has no running subscription for you.',
  },
  locked: {
    club: {
      title: 'Club is part of Premium',
      message: 'Run the 3×45 test on your athletes, each with their own history, baseline and PDF.',
    },
    history: {
      title: 'Older history is part of Premium',
      message:
        'The free tier shows the last {{days}} days. Everything older is kept, and still counts towards your load.',
    },
  },
} as const;
