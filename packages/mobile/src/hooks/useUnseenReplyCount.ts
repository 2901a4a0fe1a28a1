export function useUnseenReplyCount(): number {
  return 0;
}
