// A phone detaches the tabs that are out of view.
export { Fragment as TabScene } from "react";
