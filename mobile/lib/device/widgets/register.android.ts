import { registerWidgetTaskHandler } from "react-native-android-widget";

import { drawWidget } from "./index.android";

registerWidgetTaskHandler(drawWidget);
