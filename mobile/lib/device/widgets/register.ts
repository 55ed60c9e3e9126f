// Only Android runs the app's code to draw a widget.
export {};
