import "expo-router/entry";
// Android starts the widgets' task without mounting any route, so it is registered here.
import "./lib/device/widgets/register";
