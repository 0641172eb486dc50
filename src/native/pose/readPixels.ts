import { type Picture, rgbaPicture } from '@/engine';

const RGBA: VideoFrameCopyToOptions = { format: 'RGBA' };
/** The model sees 256 pixels a side, so a larger picture would only add aliasing, and time. */
const MAX_SIDE = 1280;

let canvas: OffscreenCanvasRenderingContext2D | null = null;

/** `copyTo` cannot turn a frame, stretch it or read one that is on the GPU, and some browsers ignore its format. */
function copiesUpright(image: VideoFrame & { rotation?: number }, width: number, height: number): boolean {
  if (image.rotation || image.format === null) return false;
  return image.allocationSize(RGBA) === width * height * 4;
}

/** A browser's frame as a picture, scaled down if it is large. `spare` is one to write over, when it fits. */
export async function readPixels(image: VideoFrame, spare?: Picture): Promise<Picture> {
  const scale = Math.min(1, MAX_SIDE / Math.max(image.displayWidth, image.displayHeight));
  const width = Math.round(image.displayWidth * scale);
  const height = Math.round(image.displayHeight * scale);
  if (copiesUpright(image, width, height)) {
    const fits = spare?.width === width && spare.height === height;
    const picture = fits ? spare : rgbaPicture(new ArrayBuffer(width * height * 4), width, height);
    await image.copyTo(picture.pixels, RGBA);
    return picture;
  }
  if (canvas?.canvas.width !== width || canvas.canvas.height !== height) {
    canvas = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  }
  if (!canvas) throw new Error('This browser cannot read frames in a worker.');
  canvas.drawImage(image, 0, 0, width, height);
  return rgbaPicture(canvas.getImageData(0, 0, width, height).data.buffer, width, height);
}
