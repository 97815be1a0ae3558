import type { Size } from '../../device/media/MediaDevices';

export interface Point {
  x: number;
  y: number;
}

/** Returns the largest size with the aspect ratio of `content` that fits inside `container`. */
export function fitSize(content: Size, container: Size): Size {
  const scale = Math.min(container.width / content.width, container.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}
