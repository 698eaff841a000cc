import { selectBulletin, type DangerLevel } from './bulletins';

function createBulletin(dangerLevel: DangerLevel, fromDay: number) {
  const validFrom = `2027-01-${fromDay}T16:00:00Z`;
  const validUntil = `2027-01-${fromDay + 1}T16:00:00Z`;
  return { dangerLevel, issuedAt: validFrom, validFrom, validUntil };
}

const NOON_ON_THE_15TH = Date.parse('2027-01-15T12:00:00Z');

describe('selectBulletin', () => {
  it('selects the most dangerous of the valid bulletins', () => {
    const bulletins = [createBulletin(2, 14), createBulletin(3, 14), createBulletin(5, 13)];

    expect(selectBulletin(bulletins, NOON_ON_THE_15TH)).toMatchObject({
      status: 'valid',
      bulletin: { dangerLevel: 3 },
    });
  });

  it("keeps today's bulletin while tomorrow's is upcoming", () => {
    const bulletins = [createBulletin(4, 15), createBulletin(2, 14)];

    expect(selectBulletin(bulletins, NOON_ON_THE_15TH)).toMatchObject({
      bulletin: { dangerLevel: 2 },
      upcoming: { dangerLevel: 4 },
    });
  });

  it('switches to the next bulletin at validUntil', () => {
    const bulletins = [createBulletin(4, 14), createBulletin(2, 15)];

    const selection = selectBulletin(bulletins, Date.parse('2027-01-15T16:00:00Z'));

    expect(selection.bulletin?.dangerLevel).toBe(2);
  });

  it('reports the bulletin that expired last when none is valid', () => {
    const bulletins = [createBulletin(4, 11), createBulletin(1, 12)];

    expect(selectBulletin(bulletins, NOON_ON_THE_15TH)).toMatchObject({
      status: 'expired',
      bulletin: { dangerLevel: 1 },
    });
  });

  it('reports missing when every bulletin is upcoming', () => {
    expect(selectBulletin([createBulletin(2, 15)], NOON_ON_THE_15TH).status).toBe('missing');
  });
});
