export function LearningRow() {
  return null;
}
