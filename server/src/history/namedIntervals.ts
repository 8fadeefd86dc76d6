import {plainWords} from './reader/words';

/** Jobs that go by several names. Anything else must match an interval's own name. */
const SAME_JOB = [
  /^((engine|motor|synthetic|full synthetic) )?oil( oil filter)?$|^(lof|lube oil filter)$/,
  /^(t[iy]re rotat(ion|e|ed)|rotat(ion|e|ed)( t[iy]re)?)$/,
  /^(engine )?air filter$/,
  /^(cabin( air)?|pollen) filter$/,
  /^((windshield|windscreen) )?wiper( blade)?$/,
  /^brake pad$/,
  /^((engine )?coolant|antifreeze)( fluid)?$/,
  /^(atf|(automatic )?trans(mission)? (fluid|oil))$/,
  /^((four|4) )?t[iy]re$/,
  /^((4 |four )?wheel )?align(ment)?$/,
];

/** Words that say the job was done, and not which job. "Check" and "top up" are not among them. */
const FILLER =
  /\b(and|the|new|chang(e|ed|ing)|replac(e|ed|ement|ing)|flush(ed)?|renew(ed)?|installed|fitted|done)\b/g;

function jobKey(name: string): string {
  const words = plainWords(
    name.replace(/\([^()]*\)/g, '').replace(/oil ?(and|[&+/]) ?filter/i, 'oil'),
  )
    .replace(FILLER, '')
    .replace(/s\b/g, '')
    .replace(/ +/g, ' ')
    .trim();
  const same = SAME_JOB.findIndex(pattern => pattern.test(words));
  return same < 0 ? words : `#${same}`;
}

/**
 * Gives the intervals that a service plainly names: "Oil change, tire rotation" counts
 * for both, and "Oil filter" or "Checked oil" for neither.
 */
export function intervalFinder<Interval extends {service_type: string}>(
  intervals: readonly Interval[],
): (serviceName: string) => Interval[] {
  const keys = intervals.map(({service_type}) => jobKey(service_type));
  return serviceName => {
    const parts = serviceName.split(/[,;\n]/);
    const finerParts = serviceName.split(/[,;\n&+/]|\band\b/i);
    const isOnlyLookedAt = /\b(check|inspect|top|test|quot)/i.test(serviceName);
    const named = new Set(
      [serviceName, ...parts, ...(isOnlyLookedAt ? [] : finerParts)].map(
        jobKey,
      ),
    );
    named.delete('');
    return intervals.filter((_, index) => named.has(keys[index] ?? ''));
  };
}
