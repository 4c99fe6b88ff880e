import * as z from 'zod';

export const followTargetSchema = z.object({
  targetType: z.enum(['TEAM', 'PLAYER']),
  targetId: z.string(),
  /** The team itself or the player's team, so that one query finds a match's followers. */
  teamId: z.string(),
});
export type FollowTarget = z.infer<typeof followTargetSchema>;

export const followSchema = followTargetSchema.extend({ userId: z.string(), notify: z.boolean() });
export type Follow = z.infer<typeof followSchema>;

export function getFollowId(userId: string, targetId: string): string {
  return `${userId}_${targetId}`;
}
