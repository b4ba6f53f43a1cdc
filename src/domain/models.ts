import { toggled } from './lists';

export interface ForecastModel {
  id: string;
  name: string;
  provider: string | null;
  resolutionKm: number | null;
  isFree: boolean;
  runTime: number | null;
}

export const MAX_COMPARED_MODELS = 15;

export function isLocked(model: Pick<ForecastModel, 'isFree'>, isPro: boolean): boolean {
  return !model.isFree && !isPro;
}

export function openModels(models: readonly ForecastModel[], isPro: boolean): ForecastModel[] {
  return models.filter((model) => !isLocked(model, isPro));
}

/** The chosen model where this lake offers it and it is open; otherwise the first free one. */
export function resolveModel(
  models: readonly ForecastModel[],
  chosenId: string | null,
  isPro: boolean,
): ForecastModel | null {
  const open = openModels(models, isPro);
  return (
    open.find(({ id }) => id === chosenId) ?? open.find(({ isFree }) => isFree) ?? open[0] ?? null
  );
}

/** Remembering what is off, rather than on, lets new and newly bought models appear selected. */
export function comparedModels(
  models: readonly ForecastModel[],
  switchedOffIds: readonly string[],
  isPro: boolean,
): ForecastModel[] {
  const open = openModels(models, isPro);
  const selected = open.filter(({ id }) => !switchedOffIds.includes(id));
  return (selected.length > 0 ? selected : open).slice(0, MAX_COMPARED_MODELS);
}

/** Switches one model on or off. The last one stays on, and no more than fifteen come on. */
export function switchedOffAfterTap(
  tappedId: string,
  models: readonly ForecastModel[],
  switchedOffIds: readonly string[],
  isPro: boolean,
): string[] {
  const openIds = openModels(models, isPro).map(({ id }) => id);
  const onIds = toggled(
    comparedModels(models, switchedOffIds, isPro).map(({ id }) => id),
    tappedId,
  );
  if (onIds.length === 0 || onIds.length > MAX_COMPARED_MODELS) return [...switchedOffIds];
  return [...new Set([...switchedOffIds, ...openIds])].filter((id) => !onIds.includes(id));
}
