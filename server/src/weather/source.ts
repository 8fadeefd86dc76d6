import type {Forecast} from '@vms/core/api/weather';
import type {Position} from '@vms/core/roadside/distance';

export interface WeatherSource {
  /** Throws `SourceFailed` rather than guess. A made-up forecast sets `is_sample`. */
  forecast(place: Position): Promise<Forecast>;
}
