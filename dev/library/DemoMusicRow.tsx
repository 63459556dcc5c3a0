export function DemoMusicRow() {
  return null;
}
