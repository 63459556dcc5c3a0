export function WatchSection() {
  return null;
}
