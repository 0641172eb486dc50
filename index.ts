import './src/native/time-zone';
import 'expo-router/entry';

import './src/features/run/native/location';
import './src/features/widget/native/backgroundTask';
