import "expo-router/entry";
// Widgets need setting up before any route mounts, and whether or not anyone is signed in.
import "./lib/device/widgets/register";
