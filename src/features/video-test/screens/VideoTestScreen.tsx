import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

/** Phones have no decoder that hands over a file's frames with their true times. */
export const VideoTestScreen = (): ReactElement => <Redirect href="/test" />;
