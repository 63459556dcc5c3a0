export function ResumeCard() {
  return null;
}
