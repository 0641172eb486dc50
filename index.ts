import 'expo-router/entry';

import './src/features/widget/native/backgroundTask';
