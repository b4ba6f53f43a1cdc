import type { ComparedHour } from '@/domain/comparison';
import type { LakeId } from '@/domain/lakes';
import type { ModelForecast } from '@/hooks/weather/use-lake-data';

/** What the chart and the grid both draw. */
export interface ComparedLake {
  lakeId: LakeId;
  forecasts: ModelForecast[];
  hours: ComparedHour[];
  /** The model whose line stands out. */
  liftedId: string | null;
}
