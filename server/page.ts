import escapeHtml from 'escape-html';
import type { ShareBundle } from '../src/core/share/bundle';
import { appLinkFor, LINK_DAYS, LINK_GONE } from '../src/core/share/links';
import { PRIVACY_POLICY } from '../src/core/share/privacyPolicy';

export const HTML = 'text/html; charset=utf-8';

const page = (title: string, body: string) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${escapeHtml(title)} · EightAhead</title>
<style>
  body { margin: 0; background: #0a0a0a; color: #f5f5f5; font: 16px/1.4 system-ui, sans-serif }
  main { max-width: 480px; margin: auto; padding: 40px 16px; overflow-wrap: anywhere }
  header { color: #19d3ff; font-size: 12px; font-weight: 800; letter-spacing: 1.4px; text-transform: uppercase }
  h1 { margin: 4px 0 24px; font-size: 28px; font-weight: 900; line-height: 1.2 }
  h2 { margin: 28px 0 0; font-size: 18px }
  h2 + p { margin-top: 6px }
  a { display: block; margin: 8px 0; padding: 13px; border-radius: 10px; background: #272727; color: inherit;
      font-weight: 700; text-align: center; text-decoration: none }
  a:first-of-type { background: #19d3ff; color: #00141a }
  p, small, ::marker { color: #a3a3a3 }
  li { padding: 10px 4px; border-top: 1px solid #2a2a2a }
  small { display: block }
</style>
<main><header>EightAhead</header><h1>${escapeHtml(title)}</h1>${body}</main>
</html>`;

export const gonePage = page(LINK_GONE, `<p>Links last ${LINK_DAYS} days. Ask the sender for a new one.</p>`);

export const privacyPage = page(
  'Privacy policy',
  PRIVACY_POLICY.map(({ heading, text }) => `<h2>${escapeHtml(heading)}</h2><p>${escapeHtml(text)}</p>`).join(
    '',
  ),
);

export const troublePage = (text: string) =>
  page('The playlist did not load', `<p>${escapeHtml(text)}</p><a href="">Retry</a>`);

export function playlistPage(id: string, { playlist }: ShareBundle, webAppUrl?: string): string {
  const tracks = playlist.entries.map(
    ({ title, artist }) => `<li><b>${escapeHtml(title)}</b><small>${escapeHtml(artist)}</small></li>`,
  );
  return page(
    playlist.name,
    `<a href="${appLinkFor(id)}">Open in EightAhead</a>
    ${webAppUrl ? `<a href="${escapeHtml(webAppUrl)}/?open=share/${id}">Open in this browser</a>` : ''}
    <p>Or paste this page’s address in the app, under Playlists, then Receive.</p>
    <ol>${tracks.join('')}</ol>`,
  );
}
