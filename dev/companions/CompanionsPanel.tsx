export function CompanionsPanel() {
  return null;
}
