import { useIsFocused } from '@react-navigation/native';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import { outcomeOf } from '@/domain/ludo/moves';
import { tellStanding, tellStep, type Audience } from '@/domain/ludo/narration';
import type { Step } from '@/domain/ludo/step';
import type { Scene } from '@/features/ludo/scene';
import { useSession } from '../useSession';

function vibrateFor(uid: string, { event, move, after }: Step) {
  if (after.winnerIds.includes(uid)) return notificationAsync(NotificationFeedbackType.Success);
  if (move?.captures.some(({ ownerId }) => ownerId === uid)) {
    return notificationAsync(NotificationFeedbackType.Error);
  }
  if (event.uid !== uid)
    return after.turnUserId === uid ? impactAsync(ImpactFeedbackStyle.Soft) : null;
  if (!move) return impactAsync(ImpactFeedbackStyle.Rigid);
  const isTriumph = ['capture', 'home'].includes(outcomeOf(move));
  return impactAsync(isTriumph ? ImpactFeedbackStyle.Heavy : ImpactFeedbackStyle.Light);
}

/** A screen reader drops what it is saying for the next message, so each one stands by itself. */
function announcementOf(to: Audience, step: Step): string {
  const { before, after } = step;
  const isOwnTurn = after.turnUserId === to.uid;
  const told = tellStep(to, step);
  if (after.state !== 'active') return `${told} ${tellStanding(to, after)}.`;
  if (!isOwnTurn) return told;
  if (after.awaiting === 'move') return `${told} Choose a token.`;
  const isSameTurn = before.turnUserId === to.uid && before.turnOwnerId === after.turnOwnerId;
  return `${told} ${isSameTurn ? 'Roll again' : tellStanding(to, after)}.`;
}

/** Lets the viewer feel each step as it lands, and has a screen reader tell it. */
export function useGameFeel({ phase, step }: Scene, audience: Audience) {
  const { reportError } = useSession();
  const isFocused = useIsFocused();
  const landed = phase === 'acting' ? null : step;

  const convey = useEffectEvent((shown: Step) => {
    if (!isFocused) return;
    vibrateFor(audience.uid, shown)?.catch(reportError);
    AccessibilityInfo.announceForAccessibility(announcementOf(audience, shown));
  });

  useEffect(() => {
    if (landed) convey(landed);
  }, [landed]);
}
