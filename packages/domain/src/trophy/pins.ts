import type { IneligibleReason } from '../sessions';
import type { TimeRange } from '../tracking';
import type { PinDay, TrophySeason } from './schemas';
import { isWithinSeason } from './seasons';

export const VERTICAL_M_PER_PIN = 1000;
export const TRACKED_DAY_PINS = 5;
export const CHALLENGE_PINS = 10;

export type PinReason = 'vertical' | 'tracked_day' | 'challenge';

export type PinCounts = Pick<PinDay, 'verticalPins' | 'dayPins' | 'challengePins'>;

export function calculateVerticalPins(dayVerticalM: number): number {
  return Math.floor(dayVerticalM / VERTICAL_M_PER_PIN);
}

export function sumPins({ verticalPins, dayPins, challengePins }: PinCounts): number {
  return verticalPins + dayPins + challengePins;
}

export interface PinAllocation<Session> {
  session: Session;
  reason: PinReason;
  pins: number;
}

/**
 * Allocates the pins of one tracked day to its sessions, given in upload order. The first session
 * gets the day's pins, and each session gets the vertical pins that it completes.
 */
export function allocateDayPins<Session extends { verticalM: number }>(
  sessions: readonly Session[],
): PinAllocation<Session>[] {
  const allocations: PinAllocation<Session>[] = [];
  let dayVerticalM = 0;
  for (const [index, session] of sessions.entries()) {
    if (index === 0) allocations.push({ session, reason: 'tracked_day', pins: TRACKED_DAY_PINS });

    const previousPins = calculateVerticalPins(dayVerticalM);
    dayVerticalM += session.verticalM;
    const pins = calculateVerticalPins(dayVerticalM) - previousPins;
    if (pins > 0) allocations.push({ session, reason: 'vertical', pins });
  }
  return allocations;
}

export interface PinCandidate extends TimeRange {
  id: string;
  verticalM: number;
  ineligibleReason: IneligibleReason | null;
  /** Whether the server has received the session. */
  synced: boolean;
}

export type NoPinsReason = IneligibleReason | 'out_of_season' | 'not_joined' | 'joined_later';

export interface DayPinsForecast extends PinCounts {
  /** The vertical of the sessions that count. */
  verticalM: number;
  /** Whether the counts include a session that the server has not confirmed. */
  isProvisional: boolean;
  /** Why sessions of the day earn nothing, each reason once. */
  noPinsReasons: NoPinsReason[];
}

interface DayPinsInput {
  sessions: readonly PinCandidate[];
  season: TrophySeason | null;
  hasJoined: boolean;
  /** What the server has awarded for the day so far. */
  confirmedDay: PinDay | null;
}

function findNoPinsReason(session: PinCandidate, input: DayPinsInput): NoPinsReason | null {
  if (session.ineligibleReason) return session.ineligibleReason;
  if (!input.season || !isWithinSeason(session, input.season)) return 'out_of_season';
  if (!input.hasJoined) return 'not_joined';
  return session.synced ? 'joined_later' : null;
}

/** The pins that a day has earned, plus those that its sessions earn once they are uploaded. */
export function forecastDayPins(input: DayPinsInput): DayPinsForecast {
  const { sessions, confirmedDay } = input;
  const noPinsReasons = new Set<NoPinsReason>();
  let verticalM = confirmedDay?.verticalM ?? 0;
  let isProvisional = false;

  for (const session of sessions) {
    if (confirmedDay?.sessionIds.includes(session.id)) continue;
    const reason = findNoPinsReason(session, input);
    if (reason) {
      noPinsReasons.add(reason);
    } else {
      verticalM += session.verticalM;
      isProvisional = true;
    }
  }

  return {
    verticalM,
    verticalPins: calculateVerticalPins(verticalM),
    dayPins: confirmedDay || isProvisional ? TRACKED_DAY_PINS : 0,
    challengePins: confirmedDay?.challengePins ?? 0,
    isProvisional,
    noPinsReasons: [...noPinsReasons],
  };
}
