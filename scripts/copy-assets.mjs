// Takes the fonts and pose models out of their packages. Nothing that it writes is committed.
import './assets/fonts.mjs';
import './assets/pose.mjs';
