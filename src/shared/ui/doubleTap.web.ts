import { DOUBLE_TAP, type TapGuard } from './doubleTap.types';

const { ms, radius } = DOUBLE_TAP;

/** A browser also gives the second click to links, tabs and fields, so a clear cover takes it before any of them. */
export const tapGuard: TapGuard = {
  isEcho: () => false,
  note({ pageX, pageY }) {
    if (!pageX && !pageY) return;
    const cover = document.body.appendChild(document.createElement('div'));
    cover.style.cssText = `position: fixed; z-index: 2147483647; width: ${2 * radius}px; height: ${2 * radius}px;
      left: ${pageX - scrollX - radius}px; top: ${pageY - scrollY - radius}px; touch-action: manipulation`;
    // It would take the focus from a field that the first click opened.
    cover.onmousedown = (event) => event.preventDefault();
    // An animation starts with the next frame, so a slow screen does not use the time up.
    cover.animate(null, ms).onfinish = () => cover.remove();
  },
};
