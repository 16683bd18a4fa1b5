import { encodeMedia } from '../../server/test/support/sampleFiles.js';
import { createReadyContent } from '../../server/test/support/testContent.js';

const FILM_DURATION_SECONDS = 600;

export async function createFilm(server, host) {
  const source = `gradients=size=160x90:rate=1:duration=${FILM_DURATION_SECONDS}:nb_colors=3:c0=0x4900ff:c1=0xff4fa3:c2=0xffc46b:seed=1`;
  const bytes = await encodeMedia('mp4', ['-f', 'lavfi', '-i', source, '-pix_fmt', 'yuv420p']);
  return createReadyContent(server, host, {
    type: 'video',
    title: 'Live tonight',
    scope: 'public',
    bytes,
    durationSec: FILM_DURATION_SECONDS,
  });
}
