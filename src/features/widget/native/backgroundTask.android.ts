import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { redrawWidget } from './homeWidget.android';

registerWidgetTaskHandler((task) => redrawWidget(task));
