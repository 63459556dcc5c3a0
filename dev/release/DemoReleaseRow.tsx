export function DemoReleaseRow() {
  return null;
}
