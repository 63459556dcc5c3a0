export function CloudSection() {
  return null;
}
