import { heldPulses } from '@/shared/domain/heartRate';
import { breaksBefore } from '@/shared/domain/runLegs';
import type { Session } from '@/shared/domain/session.types';

const PULSE_NAMESPACE = 'http://www.garmin.com/xmlschemas/TrackPointExtension/v1';

/** A run as GPX 1.1, with the pulse as Garmin's extension. A pause or a ride ends a segment. */
export function writeGpx(session: Session): string {
  const { startedAt, endedAt, route, hrSamples } = session;
  const time = (t: number): string => `<time>${new Date(startedAt + t).toISOString()}</time>`;
  const pulses = heldPulses(hrSamples, endedAt - startedAt);
  const breaks = breaksBefore(session);
  let next = 0;

  const points = route.map(({ t, lat, lon }, index) => {
    while (next < pulses.length && pulses[next].to < t) next++;
    const pulse =
      pulses[next]?.from <= t
        ? `<extensions><tpx:TrackPointExtension><tpx:hr>${pulses[next].bpm}</tpx:hr></tpx:TrackPointExtension></extensions>`
        : '';
    const cut = index && breaks[index].some(({ cause }) => cause !== 'lost') ? '</trkseg>\n<trkseg>\n' : '';
    return `${cut}<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${time(t)}${pulse}</trkpt>\n`;
  });
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Taekwondo Training Tracker" xmlns="http://www.topografix.com/GPX/1/1" xmlns:tpx="${PULSE_NAMESPACE}">
<metadata>${time(0)}</metadata>
<trk><type>running</type>
<trkseg>
${points.join('')}</trkseg>
</trk>
</gpx>
`;
}
