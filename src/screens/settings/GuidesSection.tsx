export function GuidesSection() {
  return null;
}
