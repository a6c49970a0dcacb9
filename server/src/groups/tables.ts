export interface GroupTables {
  /** Those who were removed from a group. Its join code is closed to them until they are added. */
  group_removals: { conversationId: string; userId: string };
}
