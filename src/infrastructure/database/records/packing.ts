import type { Kick, KickTest } from '@/shared/domain/kickTest.types';
import type { Session } from '@/shared/domain/session.types';
import { seriesCodec } from './series';

const TIME = { field: 't', scale: 1, advances: true } as const;
/** 10⁻⁷ degrees is about a centimetre. */
const DEGREES = { scale: 1e7, advances: true };

export const hrSeries = seriesCodec([TIME, { field: 'bpm', scale: 1, advances: false }]);
export const routeSeries = seriesCodec([TIME, { field: 'lat', ...DEGREES }, { field: 'lon', ...DEGREES }]);

const packKick = (kick: Kick) =>
  [kick.t, kick.leg, kick.tooLow, kick.velocityMs, kick.heightCm, kick.powerW, kick.doubt] as const;

type PackedKick = ReturnType<typeof packKick>;

const unpackKick = ([t, leg, tooLow, velocityMs, heightCm, powerW, doubt]: PackedKick): Kick => ({
  t,
  leg,
  tooLow,
  velocityMs,
  heightCm,
  powerW,
  doubt,
});

/** A session as the database and a backup hold it. */
export type PackedSession = Omit<Session, 'hrSamples' | 'route'> & { hrSamples: string; route: string };
export type PackedTest = Omit<KickTest, 'hrSamples' | 'kicks'> & { hrSamples: string; kicks: PackedKick[] };

export const packSession = (session: Session): PackedSession => ({
  ...session,
  hrSamples: hrSeries.pack(session.hrSamples),
  route: routeSeries.pack(session.route),
});

export const unpackSession = (packed: PackedSession): Session => ({
  ...packed,
  hrSamples: hrSeries.unpack(packed.hrSamples),
  route: routeSeries.unpack(packed.route),
});

export const packTest = (test: KickTest): PackedTest => ({
  ...test,
  hrSamples: hrSeries.pack(test.hrSamples),
  kicks: test.kicks.map(packKick),
});

export const unpackTest = (packed: PackedTest): KickTest => ({
  ...packed,
  hrSamples: hrSeries.unpack(packed.hrSamples),
  kicks: packed.kicks.map(unpackKick),
});
