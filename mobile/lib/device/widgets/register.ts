// A browser has no widgets.
export {};
