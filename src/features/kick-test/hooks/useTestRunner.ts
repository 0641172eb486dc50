import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Protocol } from '@/shared/domain/protocol';

import { createTestRunner, type TestRunner } from '../services/testRunner';
import { markTestInProgress } from '../store/testInProgress';

/** A runner that lives as long as the screen. */
export function useTestRunner(protocol: Protocol): TestRunner {
  const [runner] = useState(() => createTestRunner(protocol));
  useEffect(markTestInProgress, []);
  useEffect(() => {
    // `inactive` is only a banner or a control centre over the app, and the camera goes on.
    const watcher = AppState.addEventListener('change', (state) => {
      if (state === 'background') runner.interrupt('background');
    });
    return () => {
      watcher.remove();
      runner.reset();
    };
  }, [runner]);
  return runner;
}
