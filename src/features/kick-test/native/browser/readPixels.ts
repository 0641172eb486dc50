import { type Picture, rgbaPicture } from '@/engine';

const RGBA: VideoFrameCopyToOptions = { format: 'RGBA' };

let reused: Picture | undefined;
let canvas: OffscreenCanvasRenderingContext2D | null = null;

/** `copyTo` cannot turn a frame, stretch it or read one that is on the GPU, and some browsers ignore its format. */
function copiesUpright(image: VideoFrame & { rotation?: number }): boolean {
  if (image.rotation || image.format === null) return false;
  return image.allocationSize(RGBA) === image.displayWidth * image.displayHeight * 4;
}

/** The picture is valid until the next call. */
export async function readPixels(image: VideoFrame): Promise<Picture> {
  const { displayWidth: width, displayHeight: height } = image;
  if (copiesUpright(image)) {
    if (reused?.width !== width || reused.height !== height) {
      reused = rgbaPicture(new ArrayBuffer(width * height * 4), width, height);
    }
    await image.copyTo(reused.pixels, RGBA);
    return reused;
  }
  if (canvas?.canvas.width !== width || canvas.canvas.height !== height) {
    canvas = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  }
  if (!canvas) throw new Error('This browser cannot read camera frames in a worker.');
  canvas.drawImage(image, 0, 0);
  return rgbaPicture(canvas.getImageData(0, 0, width, height).data.buffer, width, height);
}
