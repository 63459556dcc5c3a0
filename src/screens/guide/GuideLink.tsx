export function GuideLink(_props: { guide: 'import' | 'playlist' | 'learn' }) {
  return null;
}
