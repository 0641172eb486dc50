import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from './Button';

let now = 0;
const tap = (name, afterMs, pageY = 700) =>
  fireEvent.press(screen.getByRole('button', { name }), {
    nativeEvent: { pageX: 180, pageY, timestamp: (now += afterMs) },
  });

function Steps({ repeats }) {
  const [step, setStep] = useState(1);
  return <Button key={step} label={`Step ${step}`} repeats={repeats} onPress={() => setStep(step + 1)} />;
}

it('acts once on a double tap, also when another control has come under the finger', async () => {
  await render(<Steps />);
  await tap('Step 1', 1000);
  await tap('Step 2', 120, 705);
  await tap('Step 2', 400);
  await tap('Step 3', 120, 500);
  expect(screen.getByText('Step 4')).toBeTruthy();
});

it('counts every tap on a stepper', async () => {
  await render(<Steps repeats />);
  await tap('Step 1', 1000);
  await tap('Step 2', 120);
  expect(screen.getByText('Step 3')).toBeTruthy();
});
