export function LockScreenPanel() {
  return null;
}
