import { AVATAR_CANVAS, avatarLayers } from '@core/avatars';

/** The generated avatar as an SVG document. It holds no text of the user's. */
export function avatarSvg(userId: string, side: number): string {
  const paths = avatarLayers(userId).map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="0 0 ${AVATAR_CANVAS} ${AVATAR_CANVAS}">${paths.join('')}</svg>`;
}
