// Only Android wakes the app to draw its widget.
export {};
