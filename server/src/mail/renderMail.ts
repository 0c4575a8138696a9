import type { Locale } from '@ramal/core';
import escapeHtml from 'escape-html';
import type { MailMessage } from './mailer';

/** Plain text throughout; rendering escapes it. */
export interface MailContent {
  locale: Locale;
  subject: string;
  paragraphs: string[];
  code?: string;
  footnote: string;
}

function renderHtml(content: MailContent): string {
  const paragraphs = content.paragraphs
    .map(paragraph => `<p>${escapeHtml(paragraph)}</p>`)
    .join('\n');
  const code = content.code
    ? `<p style="padding:16px;border-radius:12px;background:#E3EFF3;color:#0C4A5E;font-size:32px;font-weight:700;letter-spacing:6px;text-align:center">${escapeHtml(content.code)}</p>`
    : '';
  return `<!doctype html>
<html lang="${content.locale}">
<body style="margin:0;padding:24px 12px;background:#F3F6F7;color:#12222A;font:15px/1.5 Inter,Helvetica,Arial,sans-serif">
<div style="max-width:480px;margin:0 auto;border-radius:16px;overflow:hidden;background:#FFFFFF">
<div style="padding:20px 24px;border-bottom:4px solid #FFCB2F;background:#0C4A5E;color:#FFFFFF;font-size:20px;font-weight:700">Ramal</div>
<div style="padding:24px">
<h1 style="margin:0;font-size:20px">${escapeHtml(content.subject)}</h1>
${paragraphs}
${code}
<p style="margin-bottom:0;color:#566970;font-size:13px">${escapeHtml(content.footnote)}</p>
</div>
</div>
</body>
</html>`;
}

export function renderMail(content: MailContent): Omit<MailMessage, 'to'> {
  const { subject, paragraphs, code, footnote } = content;
  return {
    subject,
    text: [...paragraphs, code, footnote].filter(Boolean).join('\n\n'),
    html: renderHtml(content),
  };
}
