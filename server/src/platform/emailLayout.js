import escapeHtml from 'escape-html';

/**
 * Returns the `text` and `html` of an email in Rotunda's layout. Every argument is plain text.
 *
 * @param {{ heading: string, paragraphs: string[], highlight?: string, link?: { label: string, url: string } }} email
 */
export function renderEmail({ heading, paragraphs, highlight, link }) {
  const textBlocks = [heading, highlight, ...paragraphs, link && `${link.label}: ${link.url}`];
  const htmlBlocks = [
    `<h1 style="margin:0 0 16px;font-size:22px;color:#010D37">${escapeHtml(heading)}</h1>`,
    highlight &&
      `<p style="padding:16px;border-radius:12px;background:#ECEEFF;color:#010D37;font-size:28px;font-weight:700;letter-spacing:2px;text-align:center">${escapeHtml(highlight)}</p>`,
    ...paragraphs.map(
      (paragraph) => `<p style="white-space:pre-line">${escapeHtml(paragraph)}</p>`,
    ),
    link &&
      `<p><a href="${escapeHtml(link.url)}" style="display:inline-block;padding:12px 24px;border-radius:8px;background:#4960FF;color:#FFFFFF;font-weight:600;text-decoration:none">${escapeHtml(link.label)}</a></p>`,
  ];
  return {
    text: textBlocks.filter(Boolean).join('\n\n'),
    html: `<div style="max-width:480px;margin:auto;font:16px/1.5 system-ui,sans-serif;color:#1F2020">
<div style="padding:20px 24px;border-radius:16px 16px 0 0;background:#4900FF;color:#FFFFFF;font-weight:700;letter-spacing:1px">ROTUNDA</div>
<div style="padding:24px;border:1px solid #E7E9E9;border-radius:0 0 16px 16px">${htmlBlocks.filter(Boolean).join('\n')}</div>
</div>`,
  };
}
