export function SourceMeetingLink() {
  return null;
}
