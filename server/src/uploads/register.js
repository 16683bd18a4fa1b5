import { HOUR_MS } from '#protocol/limits.js';
import { formatContent } from '../content/formatContent.js';
import { assertFfmpegInstalled } from '../conversion/ffmpeg.js';
import { defineConversionJobs, failStalledConversions } from './conversionJobs.js';
import { getMinimumFileSize, receiveFile } from './receiveFile.js';
import { acceptUpload } from './service.js';

export function registerUploads(context) {
  context.router.put('/uploads/:storageKey', async (request, response) => {
    const item = await acceptUpload(context, request.user, request.params.storageKey, {
      minimumSizeBytes: getMinimumFileSize(request),
      writeFile: (directory) => receiveFile(request, response, directory),
    });
    response.json(formatContent(context, request, item));
  });

  defineConversionJobs(context);
  context.hooks.add('serverStarting', assertFfmpegInstalled);
  context.sweeps.add('stalledConversions', HOUR_MS, () => failStalledConversions(context));
}
