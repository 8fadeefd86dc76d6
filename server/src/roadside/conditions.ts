import {boxesAround, type Position} from '@vms/core/roadside/distance';
import {SEARCH_RADIUS_M} from '@vms/core/roadside/matching';
import {ACTIVE_STATES} from '@vms/core/roadside/states';
import {sql, type RawBuilder} from 'kysely';

// States are written as literals, which lets the planner use the partial indexes.
export const assistIsOpen = sql<boolean>`assists.state = 'open'`;
export const assistIsActive = sql<boolean>`assists.state in (${sql.join(ACTIVE_STATES.map(state => sql.lit(state)))})`;

/** Narrows a table to the rows that may match, by its index. Core's rules decide among them. */
export function isAround(centre: Position): RawBuilder<boolean> {
  const inBoxes = boxesAround(centre, SEARCH_RADIUS_M).map(
    ({west, south, east, north}) =>
      sql`point(lon, lat) <@ box(point(${west}, ${south}), point(${east}, ${north}))`,
  );
  return sql<boolean>`(${sql.join(inBoxes, sql` or `)})`;
}

export function positionOf({
  lat,
  lon,
}: Record<keyof Position, number | null>): Position | null {
  return lat === null || lon === null ? null : {lat, lon};
}
