import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

export interface Reading<Data> {
  data: Data;
  /** False when some of what was stored could not be understood. */
  isWhole: boolean;
}

export interface SavedFormat<Data> {
  key: string;
  version: number;
  /** Takes whatever was stored, and never throws. An empty object gives the defaults. */
  read(stored: Record<string, unknown>): Reading<Data>;
}

/** One versioned JSON document in the device's storage. Both calls reject when storage fails. */
export interface SavedDocument<Data> {
  defaults: Data;
  load(): Promise<Reading<Data>>;
  save(data: Data): Promise<void>;
}

export function savedDocument<Data>(format: SavedFormat<Data>): SavedDocument<Data> {
  const { key, version } = format;
  const defaults = format.read({}).data;
  const envelope = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ version: v.literal(version), data: v.record(v.string(), v.unknown()) }),
  );
  const save = (data: Data): Promise<void> =>
    AsyncStorage.setItem(key, JSON.stringify({ version, data }));

  async function load(): Promise<Reading<Data>> {
    const text = await AsyncStorage.getItem(key);
    if (text === null) return { data: defaults, isWhole: true };

    const stored = v.safeParse(envelope, text);
    const reading = stored.success
      ? format.read(stored.output.data)
      : { data: defaults, isWhole: false };
    if (!reading.isWhole) {
      // Damaged, or from a newer release: the original is safe before anything replaces it.
      await AsyncStorage.setItem(`${key}.kept-aside.${Date.now()}`, text);
      await save(reading.data);
    }
    return reading;
  }

  return { defaults, load, save };
}
