/** `blocks/{blockerId_blockedId}`. Either party can get it; only the blocker lists and writes it. */
export interface Block {
  id: string;
  blockerId: string;
  blockedId: string;
  createdAt: Date;
}
