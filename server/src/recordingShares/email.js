import { renderEmail } from '../platform/emailLayout.js';
import { findShare } from './queries.js';

export const SHARE_EMAIL_QUEUE = 'recordingShareEmail';

/** Returns null when the share was revoked. */
export async function composeShareEmail({ config, database }, shareId) {
  const share = await findShare(database, shareId);
  if (!share) return null;
  const heading = `${share.hostName} shared a recording with you`;
  const body = renderEmail({
    heading,
    paragraphs: [
      // The address can belong to an outsider, who must not learn the title.
      share.isLimitedToOrganisation
        ? 'Only members of their organisation can watch it.'
        : `Walk around inside “${share.title}” and hear it from where you stand.`,
      `Sign in to the Rotunda app as ${share.email}, then open Profile → Shared with you.`,
    ],
    link: {
      label: 'Open the recording',
      url: `${config.publicUrl}/recording/${share.recordingId}`,
    },
  });
  return { to: share.email, subject: heading, ...body };
}
