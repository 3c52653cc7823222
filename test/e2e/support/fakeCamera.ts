import { writeFileSync } from 'node:fs';
import { PNG } from 'pngjs';

const [WIDTH, HEIGHT] = [640, 480];

/** Chromium flags for a camera that films `picture`, a PNG, on a white ground. */
export function cameraShowing(picture: Buffer, videoFile: string) {
  const { width, height, data } = PNG.sync.read(picture);
  const brightness = Buffer.alloc(WIDTH * HEIGHT, 255);
  const corner = ((HEIGHT - height) >> 1) * WIDTH + ((WIDTH - width) >> 1);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) brightness[corner + y * WIDTH + x] = data[(y * width + x) * 4];
  }
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  writeFileSync(videoFile, Buffer.concat([header, brightness, noColour]));
  return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${videoFile}`];
}
